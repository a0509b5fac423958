import { KM } from '../support/geo';
import { servePlaces } from './dataset';
import { expect, test } from './fixtures';

/** Drives north at 25 m/s towards the pub, from one distance to another. */
async function approach(simulator, fromKm, toKm) {
  for (let km = fromKm; km >= toKm; km -= 0.3) {
    await simulator.fix({ lat: -30 - km * KM, lon: 135, speedMs: 25, courseDeg: 0, accuracyM: 5 });
    await simulator.advance(10);
  }
}

test.beforeEach(async ({ app, page }) => {
  await servePlaces(page, [
    ['Royal Hotel', 'pub', -30, 135],
    ['Pumps', 'fuel', -31, 137],
  ]);
  await app.open();
});

test('driving at a pub from 8 km raises one alert at about 5 km, and no repeat', async ({
  app,
  page,
  simulator,
}) => {
  await approach(simulator, 8.2, 5.1);
  expect(await simulator.alerts()).toEqual([]);

  await approach(simulator, 4.9, 4.9);
  const alert = { title: 'Royal Hotel', body: '4.9 km north, ahead', sound: true, vibrate: true };
  expect(await simulator.alerts()).toEqual([alert]);
  await page.getByTestId('pub-alert').click();
  await expect(page.getByTestId('point-name')).toHaveText('Royal Hotel');

  await approach(simulator, 4.6, 0.9);
  expect(await simulator.alerts()).toEqual([alert]);
  await app.restart();
  await approach(simulator, 0.9, 0);
  expect(await simulator.alerts()).toEqual([]);
});

test('the alert on the map shows the distance from the latest fix', async ({ page, simulator }) => {
  await approach(simulator, 5.2, 4.5);

  await expect(page.getByTestId('pub-alert')).toContainText('4.6 km north, ahead');
});

test('with alerts off the same drive raises nothing', async ({ app, page, simulator }) => {
  await app.openTab('Settings');
  await page.getByRole('switch', { name: 'Pub alert' }).click();
  await app.openTab('Map');
  await approach(simulator, 8.2, 2.9);
  await expect(page.getByTestId('nearest-pub')).toContainText('3.1');
  expect(await simulator.alerts()).toEqual([]);
});

test('radius and sound are set in Settings, and Test alert uses them', async ({ app, page, simulator }) => {
  await app.openTab('Settings');
  await page.getByRole('radio', { name: '10 km' }).click();
  await page.getByRole('switch', { name: 'Sound' }).click();
  await app.tap('Test alert');
  await approach(simulator, 10.5, 9.8);
  expect(await simulator.alerts()).toMatchObject([
    { title: 'Test alert', sound: false, vibrate: true },
    { body: '9.9 km north, ahead', sound: false, vibrate: true },
  ]);
});
