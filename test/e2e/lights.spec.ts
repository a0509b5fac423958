import { expect, test } from './fixtures';

const expectLight = (page, name, colour) =>
  expect(page.getByTestId(`light-${name}`)).toHaveAccessibleName(new RegExp(colour));

test.beforeEach(({ app }) => app.open());

test('in flight mode WWW and Cell are red, and Nearest fuel still answers, also after a restart', async ({
  app,
  page,
  simulator,
}) => {
  for (const name of ['www', 'cell', 'gps', 'battery']) await expectLight(page, name, 'green');
  await simulator.network('none');
  await expectLight(page, 'www', 'red');
  await expectLight(page, 'cell', 'red');

  await app.restart();
  await page.getByTestId('nearest-fuel').click();
  await expect(page.getByTestId('point-distance')).toHaveText(/^[\d.]+ km$/);
  const marker = await app.markers('selected_fuel').boundingBox();
  const sheet = await page.getByRole('dialog').boundingBox();
  expect(marker.x + marker.width / 2).toBeCloseTo(195, -1);
  expect(marker.y).toBeGreaterThan(110);
  expect(marker.y + marker.height).toBeLessThan(sheet.y);
});

test('a hanging probe turns WWW red on cellular, and Nearest still answers', async ({ page, simulator }) => {
  await simulator.fault('dns-query', 'hang');
  await simulator.advance(33);
  await expectLight(page, 'www', 'red');
  await expectLight(page, 'cell', 'green');
  await page.getByTestId('nearest-pub').click();
  await expect(page.getByTestId('point-distance')).toHaveText(/km/);
});

test('on Wi-Fi the Cell light is red, and a tap says why', async ({ page, simulator }) => {
  await simulator.network('wifi');
  await expectLight(page, 'cell', 'red');
  await page.getByTestId('light-cell').click();
  await expect(page.getByRole('dialog')).toContainText('on Wi-Fi');
});

test('GPS and speed follow the fix, and 15 s of nothing makes them red and a dash', async ({
  page,
  simulator,
}) => {
  await simulator.fix({ lat: -30, lon: 135, accuracyM: 25.2 });
  await expectLight(page, 'gps', 'amber, 26 m');
  await simulator.fix({ lat: -30.0001, lon: 135, accuracyM: 8, speedMs: 27.8 });
  await expectLight(page, 'gps', 'green');
  await expect(page.getByTestId('speed')).toHaveText('100');

  await simulator.advance(15);
  await expectLight(page, 'gps', 'red');
  await expect(page.getByTestId('speed')).toHaveText('–');
  await expect(page.locator('[data-traveller="traveller_lost"]')).toBeVisible();
  await page.getByTestId('light-gps').click();
  await expect(page.getByRole('dialog')).toContainText('-30.0001, 135.0000');
});

test('the battery is red at 15%, and the charger adds a bolt', async ({ page, simulator }) => {
  await simulator.battery(0.15, false);
  await expectLight(page, 'battery', 'red, 15%$');
  await expect(page.getByTestId('charging')).toHaveCount(0);
  await simulator.battery(0.15, true);
  await expectLight(page, 'battery', 'red, 15%, charging');
  await expect(page.getByTestId('charging')).toBeVisible();
});
