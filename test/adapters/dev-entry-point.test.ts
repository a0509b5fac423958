const STAND_INS_URL = 'http://127.0.0.1:8082';

const mockLaunch = jest.fn();
jest.mock('@/launch', () => ({ launch: mockLaunch }));

function loadDevEntryPoint(standInsUrl) {
  process.env.EXPO_PUBLIC_STAND_INS_URL = standInsUrl;
  jest.isolateModules(() => jest.requireActual('@/dev/phone/index'));
}

test('every service URL points at the stand-in server', () => {
  loadDevEntryPoint(STAND_INS_URL);
  const [{ tileSources, ...serviceUrls }] = mockLaunch.mock.lastCall;
  const tileUrls = Object.values(JSON.parse(tileSources)).map(({ url }) => url);
  const origins = [...Object.values(serviceUrls), ...tileUrls].map((url) => new URL(url).origin);
  expect(new Set(origins)).toEqual(new Set([STAND_INS_URL]));
});

test('throws an error that names the dev:phone script when EXPO_PUBLIC_STAND_INS_URL is empty', () => {
  expect(() => loadDevEntryPoint('')).toThrow('npm run dev:phone');
});
