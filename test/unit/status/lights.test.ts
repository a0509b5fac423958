import { batteryLight, batteryPercent, gpsLight } from '@/lib/status/lights';
import { settle } from '@/test/support/clock';
import { testPhone } from '@/test/support/runtime';

test.each([
  [25, 'green'],
  [25.01, 'amber'],
  [100, 'amber'],
  [100.01, 'red'],
  [null, 'red'],
])('GPS at an accuracy of %s m is %s', (accuracyM, light) => {
  expect(gpsLight(accuracyM)).toBe(light);
});

test.each([
  [0.21, 21, 'green'],
  [Math.fround(0.2), 20, 'red'],
  [0, 0, 'red'],
  [-1, null, 'red'],
])('a battery level of %s is %s percent and %s', (level, percent, light) => {
  expect(batteryPercent(level)).toBe(percent);
  expect(batteryLight(batteryPercent(level))).toBe(light);
});

describe('the WWW light', () => {
  const probes = (phone) => phone.requests.filter(({ url }) => url.includes('/dns-query'));

  test('asks a DNS server every 30 s, each time at a new address, without cookies or redirects', async () => {
    const phone = testPhone();
    const { status } = await phone.launch();
    await phone.clock.advance(60_000);

    expect(status.getState().www).toBe(true);
    expect(new Set(probes(phone).map(({ url }) => url)).size).toBe(3);
    expect(probes(phone)[0]).toMatchObject({
      headers: { Accept: 'application/dns-json' },
      credentials: 'omit',
      redirect: 'error',
    });
  });

  test('turns red at 3 s when the probe hangs on cellular', async () => {
    const phone = testPhone();
    const { status } = await phone.launch();
    phone.routes['/dns-query'] = () => new Promise(() => {});

    await phone.clock.advance(32_999);
    expect(status.getState().www).toBe(true);
    await phone.clock.advance(1);
    expect(status.getState()).toMatchObject({ www: false, connection: 'cellular' });
  });

  test.each([
    ['a portal’s page', () => new Response('<html>Sign in</html>')],
    ['JSON that is no DNS answer', () => Response.json({ Status: 'ok' })],
    ['an error', () => Response.json({ Status: 0 }, { status: 503 })],
  ])('is red for %s', async (_, answer) => {
    const phone = testPhone();
    phone.routes['/dns-query'] = answer;
    const { status } = await phone.launch();
    expect(status.getState().www).toBe(false);
  });

  test('follows a network change at once, and a late answer from before it is ignored', async () => {
    const phone = testPhone();
    const { status } = await phone.launch();
    let answerLate;
    phone.routes['/dns-query'] = () => new Promise((resolve) => (answerLate = resolve));
    await phone.clock.advance(30_000);

    phone.device.setState({ connection: 'none' });
    answerLate(Response.json({ Status: 0 }));
    await settle();
    expect(status.getState()).toMatchObject({ www: false, connection: 'none' });
  });

  test('makes no request while the app is off screen, and one on coming back', async () => {
    const phone = testPhone();
    await phone.launch();
    phone.device.setState({ visible: false });
    await phone.clock.advance(300_000);
    expect(probes(phone)).toHaveLength(1);

    phone.device.setState({ visible: true });
    await settle();
    expect(probes(phone)).toHaveLength(2);
  });
});
