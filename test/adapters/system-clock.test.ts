import { systemClock } from '@/adapters/system-clock';

test('tells the time, and fires the timers that weren’t stopped', () => {
  jest.useFakeTimers({ now: 1000 });
  const fired = [];
  systemClock.after(500, () => fired.push(systemClock.now()));
  systemClock.after(200, () => fired.push('stopped'))();
  jest.advanceTimersByTime(2000);
  expect(fired).toEqual([1500]);
});
