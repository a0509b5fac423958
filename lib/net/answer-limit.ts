import { SECOND, type Clock } from '@/lib/time/clock';

/** How long the weather and review services have to answer. */
export const ANSWER_LIMIT_MS = 10 * SECOND;

/** Rejects once the limit has passed on the app's clock, whatever the source goes on to do. */
export function withinAnswerLimit<T>(clock: Clock, answer: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const stop = clock.after(ANSWER_LIMIT_MS, () => reject(new Error('The service took too long.')));
    answer.finally(stop).then(resolve, reject);
  });
}
