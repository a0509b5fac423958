import { servePlaces } from './dataset';
import { expect, test } from './fixtures';

const ODD_NAME = `Bill's <b>"100%"</b> Ōmakau_Camp 🦘`;

test.beforeEach(({ page }) =>
  servePlaces(page, [
    ['A', 'fuel', -45, 170.12, { openingNotes: 'Mo-Fr 06:00-18:00' }],
    ['B', 'fuel', -45.1, 170],
    ['C', 'fuel', -44, 170],
    ['Near the start', 'fuel', -32, 138],
    ['Island Hotel', 'pub', -43.95, -176.56],
    ['Sea Brewery', 'brewery', -44, 175],
    [ODD_NAME, 'camp_paid', -45.2, 170, { subtype: 'camp_site_fee_unknown' }],
  ]),
);

test('Nearest shows before any tap, ignores the chips, and opens the sheet', async ({
  app,
  page,
  simulator,
}) => {
  await app.open({ settings: { categories: ['pub'] } });
  await simulator.fix({ lat: -45, lon: 170 });
  await expect(page.getByTestId('nearest-fuel')).toHaveText(/9\.4 km.*E$/);

  await page.getByTestId('nearest-fuel').click();
  await expect(page.getByTestId('point-name')).toHaveText('A');
  await expect(page.getByTestId('point-distance')).toHaveText('9.4 km');
  await expect(app.markers('selected_fuel')).toBeInViewport();
  for (const text of ['E 90°', '-45.0000, 170.1200', 'Mo-Fr 06:00-18:00', '14 Nov 2026']) {
    await expect(page.getByRole('dialog')).toContainText(text);
  }
});

test('on the move it says ahead or behind, and lists the next two', async ({ app, page, simulator }) => {
  await app.open();
  for (const lat of [-45.0702, -45.07]) await simulator.fix({ lat, lon: 170, speedMs: 25, courseDeg: 1 });
  await expect(page.getByTestId('nearest-fuel')).toContainText('behind');

  await page.getByTestId('nearest-fuel').click();
  await expect(page.getByTestId('point-bearing')).toContainText('behind');
  await expect(page.getByTestId('next-nearest')).toHaveText([
    /A12\.2 km north-east, ahead/,
    /C119\.0 km north, ahead/,
  ]);
  await page.getByTestId('next-nearest').last().click();
  await expect(page.getByTestId('point-name')).toHaveText('C');
});

test('it looks across 180°, and says when nothing is within 500 km', async ({ app, page, simulator }) => {
  await app.open();
  await simulator.fix({ lat: -44, lon: 179.9 });
  await expect(page.getByTestId('nearest-pub')).toHaveText(/283 km.*E$/);
  await expect(page.getByTestId('nearest-fuel')).toContainText('None within 500 km');
  await page.getByTestId('nearest-fuel').click();
  await expect(page.getByTestId('toast')).toHaveText('None within 500 km');

  await page.getByTestId('nearest-pub').click();
  await expect(page.getByTestId('point-name')).toHaveText('Island Hotel');
  await expect(app.markers('selected_pub')).toBeInViewport();
});

test('before the first sync it says that there is no data', async ({ app, page }) => {
  await app.install({ device: { connection: 'none' }, settings: { disclaimerAccepted: true } });
  await expect(page.getByTestId('nearest-camp')).toContainText('No point data yet');
});

test('a name is shown and handed to Navigate as plain text', async ({ app, page, simulator }) => {
  await app.open();
  await simulator.fix({ lat: -45, lon: 170 });
  await page.getByTestId('nearest-camp').click();
  await expect(page.getByTestId('point-name')).toHaveText(ODD_NAME);
  await expect(page.getByRole('dialog')).toContainText('Fee unknown');
  await app.tap('Navigate');
  await expect.poll(app.device).toMatchObject({ opened: [{ name: ODD_NAME, lat: -45.2, lon: 170 }] });
});
