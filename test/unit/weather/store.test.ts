import { noonOf } from '@/lib/format/time';
import { DAY, HOUR } from '@/lib/time/clock';
import { describeAge, describeDay, describePlace } from '@/lib/weather/report';
import { settle } from '@/test/support/clock';
import { testPhone } from '@/test/support/runtime';

const weatherAt = (temperatureC) => ({ current: { temperatureC }, daily: [{ date: '2027-01-07' }] });
const state = (phone) => phone.app.weather.getState();

async function phoneWithWeather() {
  const get = jest.fn(async () => weatherAt(30));
  const phone = testPhone({ services: { weather: { get } } });
  await phone.launch();
  await phone.fix(-32.13579, 138.22468);
  return { phone, get };
}

test('the position leaves the phone only while Weather is open and seen, rounded to 2 decimals', async () => {
  const { phone, get } = await phoneWithWeather();
  expect(get).not.toHaveBeenCalled();

  const close = phone.app.weather.open();
  await settle();
  phone.device.setState({ visible: false, connection: 'wifi' });
  close();
  phone.device.setState({ visible: true, connection: 'cellular' });
  await settle();
  expect(get.mock.calls).toEqual([[-32.14, 138.22]]);
  expect(state(phone)).toMatchObject({ phase: 'fresh', report: weatherAt(30) });
});

test('offline after a restart, the cache is shown with its age, and signal brings fresh weather', async () => {
  const { phone, get } = await phoneWithWeather();
  await phone.app.weather.refresh();
  phone.device.setState({ connection: 'none' });
  phone.clock.shift(3 * HOUR);
  (await phone.launch()).weather.open();
  await settle();
  expect(state(phone)).toMatchObject({ phase: 'cached', report: weatherAt(30) });
  expect(describeAge(state(phone).report, phone.clock.now())).toBe('3 hours ago');
  expect(get).toHaveBeenCalledTimes(1);

  get.mockResolvedValue(weatherAt(12));
  phone.device.setState({ connection: 'cellular' });
  await settle();
  expect(state(phone)).toMatchObject({ phase: 'fresh', report: weatherAt(12) });
});

test('a refusal with no cache leaves nothing to show', async () => {
  const { phone, get } = await phoneWithWeather();
  get.mockRejectedValue(new Error('Refused'));
  await phone.app.weather.refresh();
  expect(state(phone)).toEqual({ phase: 'cached', report: null });
});

test('a slow source is given 10 s, with the cache shown meanwhile, and its late answer is ignored', async () => {
  const { phone, get } = await phoneWithWeather();
  await phone.app.weather.refresh();
  get.mockReturnValue(new Promise((resolve) => phone.clock.after(11_000, () => resolve(weatherAt(12)))));
  void phone.app.weather.refresh();

  await phone.clock.advance(9999);
  expect(state(phone)).toMatchObject({ phase: 'fetching', report: weatherAt(30) });
  await phone.clock.advance(1);
  expect(state(phone).phase).toBe('cached');
  await phone.clock.advance(2000);
  expect(state(phone)).toMatchObject({ phase: 'cached', report: weatherAt(30) });
});

test('weather for the map centre is replaced when the first fix comes', async () => {
  const { phone, get } = await phoneWithWeather();
  (await phone.launch()).weather.open();
  await settle();
  await phone.fix(-23.7, 133.88);
  expect(get).toHaveBeenCalledTimes(2);
  expect(state(phone).report).toMatchObject({ lat: -23.7, lon: 133.88 });
});

test('on a full disk the weather is shown, and the failed save is reported', async () => {
  const { phone } = await phoneWithWeather();
  phone.aroundSql = (call, { source }) => {
    if (source.startsWith('INSERT')) throw new Error('database or disk is full');
    return call();
  };
  await phone.app.weather.refresh();
  expect(state(phone).phase).toBe('fresh');
  expect(phone.app.notices.getState().toast.text).toMatch(/^Couldn’t save the weather.*storage is full/);
});

test('a report says where it is for when that isn’t here', () => {
  const report = { lat: -30, lon: 135 };
  expect(describePlace(report, { lat: -30.22, lon: 135 }, true)).toBeNull();
  expect(describePlace(report, { lat: -30.23, lon: 135 }, true)).toBe('This is for a place 26 km away.');
  expect(describePlace(report, report, false)).toBe('No GPS fix, so this is for the map centre.');
  expect(describePlace(report, { lat: -31, lon: 135 }, false)).toMatch('111 km from the map centre');
});

test('an old report never passes for a new one', () => {
  const now = noonOf('2027-01-08');
  expect(['2027-01-07', '2027-01-08'].map((date) => describeDay(date, now))).toEqual(['Thu 7', 'Today']);
  expect(describeAge({ fetchedAt: now + DAY }, now)).toBe('before the clock changed');
});
