import { expect, test } from './fixtures';

const SYNCED = /Version \d+\s*[1-9][\d,]* places · synced today/;
const PAST_FIRST_RUN = { disclaimerAccepted: true };

test('check 1: a fresh install shows the traveller, then a data version and point count', async ({
  app,
  page,
}) => {
  await app.install();
  await app.passFirstRun();
  await expect(page.locator('[data-traveller]')).toBeInViewport();

  await app.openTab('Settings');
  await expect(page.getByTestId('point-data')).toContainText(SYNCED, { timeout: 60_000, useInnerText: true });
});

test('a first run offline downloads on the first connection, and keeps the points', async ({
  app,
  page,
  simulator,
}) => {
  await app.install({ device: { connection: 'none' } });
  await app.passFirstRun();
  await expect(page.getByTestId('sync-notice')).toContainText('Point data downloads on first connection');

  await simulator.network('cellular');
  await app.hasPoints();
  await expect(page.getByTestId('sync-notice')).toHaveCount(0);

  await simulator.network('none');
  await app.restart();
  await app.hasPoints();
});

test('Wi-Fi only holds the first download until the traveller asks for it', async ({ app, page }) => {
  await app.install({ settings: { ...PAST_FIRST_RUN, wifiOnlyUpdates: true } });
  await expect(page.getByTestId('sync-notice')).toContainText('waiting for Wi-Fi');

  await page.getByRole('button', { name: 'Download now' }).click();
  await app.hasPoints();
});

test('Wi-Fi only holds a due update until Wi-Fi, but not "Update data now"', async ({
  app,
  page,
  simulator,
}) => {
  await app.open();
  const statuses = [];
  page.on('response', (response) => response.url().endsWith('/pois') && statuses.push(response.status()));
  await app.openTab('Settings');
  await page.getByRole('radio', { name: 'Wi-Fi only' }).click();
  await simulator.network('none');
  await simulator.advance(25 * 3600);
  await simulator.network('cellular');
  expect(statuses).toEqual([]);

  await simulator.network('wifi');
  await expect.poll(() => statuses).toEqual([304]);

  await simulator.network('cellular');
  await app.tap('Update data now');
  await expect(page.getByTestId('point-data')).toContainText('Point data is up to date.');
  expect(statuses).toEqual([304, 304]);
});

test('a first download that hangs shows its progress, then why it failed, and can be tried again', async ({
  app,
  page,
  simulator,
}) => {
  const notice = page.getByTestId('sync-notice');
  await app.install({ device: { connection: 'none' }, settings: PAST_FIRST_RUN });
  await expect(notice).toBeVisible();
  await simulator.fault('pois', 'hang');
  await simulator.network('cellular');
  await expect(notice).toContainText('Downloading point data');

  await simulator.advance(20);
  await expect(notice).toContainText('The download took too long.');
  await simulator.fault('pois', 'none');
  await page.getByRole('button', { name: 'Try again' }).click();
  await app.hasPoints();
});

test('a failed update says why in Settings and keeps the old data', async ({ app, page, simulator }) => {
  const card = page.getByTestId('point-data');
  await app.open();
  await simulator.fault('pois', 'fail');
  await app.openTab('Settings');
  await app.tap('Update data now');
  await expect(card).toContainText(/Update failed\. The server .+ The data on this phone is unchanged\./);

  await simulator.fault('pois', 'none');
  const pois = [
    { id: 'a', category: 'pub', name: 'A', lat: 135, lon: -30, tag: 'PUB', sourceUpdated: '2026-05-01' },
  ];
  await page.route('**/pois', (route) => route.fulfill({ json: { version: 99, poiCount: 1, pois } }));
  await app.tap('Update data now');
  await expect(card).toContainText('missing or invalid “lat”');

  await app.restart();
  await app.hasPoints();
  await app.openTab('Settings');
  await expect(card).toContainText(SYNCED, { useInnerText: true });
  await expect(card).not.toContainText('Version 99');
});
