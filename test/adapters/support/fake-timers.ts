/** Replaces `Date` and the timer functions, but not the task queues that streams and promises depend on. */
export function installFakeTimers() {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
}
