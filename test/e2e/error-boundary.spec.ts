import { KM } from '../support/geo';
import { servePlaces } from './dataset';
import { expect, test } from './fixtures';

const PUB = { lat: -30, lon: 135 };

const createFixSouthOfPub = (distanceKm) => ({
  lat: PUB.lat - distanceKm * KM,
  lon: PUB.lon,
  speedMs: 25,
  courseDeg: 0,
});

/** Makes Settings throw while it formats the last sync time, then removes the cause. */
async function triggerRenderError(app, page) {
  const originalGetHours = await page.evaluateHandle(() => Date.prototype.getHours);
  await page.evaluate(() => {
    Object.assign(Date.prototype, {
      getHours() {
        throw new Error('Injected render error');
      },
    });
  });
  await app.openTab('Settings');
  await expect(page.getByText('This screen broke down')).toBeVisible();
  await page.evaluate((getHours) => void Object.assign(Date.prototype, { getHours }), originalGetHours);
  expect(app.errors.splice(0)).toEqual([expect.stringContaining('Injected render error')]);
}

test.beforeEach(async ({ app, page, simulator }) => {
  await servePlaces(page, [
    ['Royal Hotel', 'pub', PUB.lat, PUB.lon],
    ['Pumps', 'fuel', -31, 137],
  ]);
  await app.open();
  await simulator.fix(createFixSouthOfPub(5.4));
  await page.getByTestId('record').click();
  await expect(page.getByTestId('record')).toHaveAccessibleName(/Stop recording/);
  await triggerRenderError(app, page);
});

test('a screen that throws offers a way back to the map', async ({ app, page }) => {
  await app.tap('Back to the map');

  await expect(page.getByTestId('nearest-pub')).toContainText('5.4');
});

test('pub alerts continue while the error screen is showing', async ({ simulator }) => {
  await simulator.fix(createFixSouthOfPub(5.1));
  await simulator.fix(createFixSouthOfPub(4.9));

  expect(await simulator.alerts()).toMatchObject([{ title: 'Royal Hotel' }]);
});

test('track recording continues while the error screen is showing', async ({ app, page, simulator }) => {
  await simulator.fix(createFixSouthOfPub(5.1));
  await app.tap('Back to the map');

  await expect(page.getByTestId('record')).toContainText('300 m');
});
