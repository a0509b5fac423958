import { createHttpGet } from '@/lib/net/http';
import { manualClock } from '@/test/support/clock';

/** A request to a server that the test feeds, through a fetch that ignores aborts as a phone's can. */
function request(options, init) {
  const clock = manualClock();
  let feed;
  const body = new ReadableStream({ start: (controller) => (feed = controller) });
  const fetch = jest.fn(async () => new Response(body, init));
  const outcome = createHttpGet(fetch, clock)('http://127.0.0.1/', {
    totalMs: 60_000,
    idleMs: 20_000,
    maxBytes: 10,
    ...options,
  }).then(
    ({ status, bytes }) => ({ status, bytes: [...bytes] }),
    ({ failure }) => failure,
  );
  return { clock, feed, fetch, outcome };
}

test('a slow reply finishes as long as bytes keep coming, and leaves no timer', async () => {
  const onProgress = jest.fn();
  const { clock, feed, outcome } = request({ onProgress });
  for (const byte of [1, 2, 3]) {
    await clock.advance(19_000);
    feed.enqueue(Uint8Array.of(byte));
  }
  feed.close();
  expect(await outcome).toEqual({ status: 200, bytes: [1, 2, 3] });
  expect(onProgress.mock.calls).toEqual([[1], [2], [3]]);
  expect(clock.pendingTimers()).toBe(0);
});

test('a stall times out, and the connection is dropped', async () => {
  const { clock, feed, fetch, outcome } = request();
  feed.enqueue(Uint8Array.of(1));
  await clock.advance(20_000);
  expect(await outcome).toBe('timeout');
  expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
});

test('a trickle times out at the overall limit', async () => {
  const { clock, feed, outcome } = request();
  for (let second = 0; second < 60; second += 10) {
    feed.enqueue(Uint8Array.of(1));
    await clock.advance(10_000);
  }
  expect(await outcome).toBe('timeout');
  expect(clock.pendingTimers()).toBe(0);
});

test('a dropped connection is never taken for the end of the body', async () => {
  const { feed, outcome } = request();
  feed.enqueue(Uint8Array.of(1));
  feed.error(new Error('reset'));
  expect(await outcome).toBe('cut-short');
});

test('a body past the limit is refused, at once if it says so', async () => {
  expect(await request({}, { headers: { 'content-length': '11' } }).outcome).toBe('too-large');
  const { feed, outcome } = request();
  feed.enqueue(new Uint8Array(11));
  expect(await outcome).toBe('too-large');
});

test('a request can be cancelled, even before it is made', async () => {
  const controller = new AbortController();
  const running = request({ signal: controller.signal });
  controller.abort();
  const late = request({ signal: controller.signal });
  expect([await running.outcome, await late.outcome]).toEqual(['cancelled', 'cancelled']);
  expect(late.fetch).not.toHaveBeenCalled();
});

test('an error page is not waited for', async () => {
  expect(await request({}, { status: 503 }).outcome).toEqual({ status: 503, bytes: [] });
});
