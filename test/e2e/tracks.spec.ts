import { expect, test } from './fixtures';

/** Records 1 km from the map, and leaves it recording. */
async function recordOneKm({ page, app, simulator }) {
  await app.open();
  await simulator.fix({ lat: -30, lon: 135 });
  await page.getByTestId('record').click();
  await expect(page.getByTestId('record')).toContainText('0 m');
  for (let step = 1; step <= 9; step++) {
    await simulator.advance(10);
    await simulator.fix({ lat: -30 - step / 1000, lon: 135, speedMs: 11, accuracyM: 10 });
  }
  await expect(page.getByTestId('record')).toContainText('1.0 km');
}

test('check 8: 1 km of fixes is listed as 1.0 km, and hiding it removes the line', async ({
  page,
  app,
  simulator,
}) => {
  await recordOneKm({ page, app, simulator });
  await page.getByTestId('record').click();
  await expect(page.getByTestId('record')).toHaveAccessibleName('Record a track');
  await expect(app.lines('track')).toHaveCount(1);

  await app.openTab('Tracks');
  await expect(page.getByTestId('track')).toContainText(/Track 1\d+ \w{3} \d{4}, .*1\.0 km\d min/);
  await page.getByRole('switch', { name: 'Show Track 1' }).click();
  await app.openTab('Map');
  await expect(app.lines('track')).toHaveCount(0);
});

test('a restart finishes the track, and a tap fits the map to it', async ({ page, app, simulator }) => {
  await recordOneKm({ page, app, simulator });
  await app.restart();
  await expect(page.getByTestId('record')).toHaveAccessibleName('Record a track');
  await simulator.view({ lat: -25, lon: 131, zoom: 6 });

  await app.openTab('Tracks');
  await page.getByTestId('track-fit').filter({ hasText: '1.0 km' }).click();
  await expect(async () => {
    const { y, height } = await app.lines('track').boundingBox();
    expect(height).toBeGreaterThan(200);
    expect(y).toBeGreaterThan(110);
    expect(y + height).toBeLessThan(720);
  }).toPass();
});

test('a track is started, renamed and deleted from the Tracks tab', async ({ page, app }) => {
  const name = `Bill's <b>100%</b> Ōmakau 🦘`;
  await app.open();
  await app.openTab('Tracks');
  await app.tap('Start recording');
  await app.tap('Stop recording');

  await app.tap('Rename Track 1');
  await page.getByRole('textbox', { name: 'Name' }).fill(' ');
  await app.tap('Save');
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await app.tap('Save');
  await expect(page.getByTestId('track')).toContainText(name);

  await app.restart();
  await app.openTab('Tracks');
  await app.tap(`Delete ${name}`);
  await app.tap('Cancel');
  await app.tap(`Delete ${name}`);
  await app.tap('Delete');
  await expect(page.getByText('No tracks yet')).toBeVisible();
});
