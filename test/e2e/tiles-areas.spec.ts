import { expect, REMOTE_VIEW, START_VIEW, test } from './tile-map';

/** One level above the "Roads" detail, so that a save is a few dozen tiles. */
const AREA_VIEW = { ...START_VIEW, zoom: 11 };

/** Records the URL of each tile request. Requests after the first `responseLimit` get no response. */
async function interceptTileRequests(page, responseLimit = Infinity) {
  const urls = [];
  await page.route('**/tiles/**', async (route) => {
    urls.push(route.request().url());
    if (urls.length <= responseLimit) await route.continue();
  });
  return urls;
}

async function openSaveDialog({ page, tileMap }) {
  await tileMap.openPicker();
  await page.getByTestId('save-area').click();
  return page.getByRole('dialog', { name: 'Save this area' });
}

async function startSave({ page, tileMap }) {
  await openSaveDialog({ page, tileMap });
  await page.getByTestId('save-area-start').click();
}

test.describe('Save this area', () => {
  test.beforeEach(async ({ simulator, tileMap }) => {
    await tileMap.open();
    await simulator.view(AREA_VIEW);
  });

  test('estimates the size for each detail', async ({ page, tileMap }) => {
    const dialog = await openSaveDialog({ page, tileMap });
    await expect(dialog).toContainText(/About (\d+ KB|\d(\.\d)? MB)/);
    await dialog.getByRole('radio', { name: 'Tracks' }).click();
    await expect(dialog).toContainText(/About \d{2} MB/);
  });

  test('warns about mobile data, except on Wi-Fi', async ({ page, simulator, tileMap }) => {
    const dialog = await openSaveDialog({ page, tileMap });
    await expect(dialog).toContainText('This will use mobile data');
    await simulator.network('wifi');
    await expect(dialog).not.toContainText('mobile data');
  });

  test('makes a zoom that was never viewed available offline', async ({ page, simulator, tileMap }) => {
    await startSave({ page, tileMap });
    await expect(page.getByTestId('saving')).toContainText('Area saved');

    await simulator.network('none');
    await simulator.view({ ...AREA_VIEW, lon: AREA_VIEW.lon + 0.05, zoom: 12 });
    await tileMap.expectSavedTilesOf('standard');
  });

  test('shows progress as tiles arrive', async ({ page, tileMap }) => {
    await interceptTileRequests(page, 10);
    await startSave({ page, tileMap });
    await expect(page.getByTestId('saving')).toContainText(/10 of \d+ tiles/);
    await expect(page.getByRole('progressbar', { name: 'Area saved so far' })).toHaveAttribute(
      'aria-valuenow',
      /^[1-9]\d$/,
    );
  });

  test('after a cancel, a second run fetches only the missing tiles', async ({ app, page, tileMap }) => {
    const notice = page.getByTestId('saving');
    const firstRunUrls = await interceptTileRequests(page, 10);
    await startSave({ page, tileMap });
    await expect(notice).toContainText(/10 of \d+ tiles/);
    const tileCount = Number(/of (\d+) tiles/.exec(await notice.textContent())[1]);
    await app.tap('Cancel saving');
    await expect(notice).toBeHidden();

    const secondRunUrls = await interceptTileRequests(page);
    await startSave({ page, tileMap });
    await expect(notice).toContainText('Area saved');
    expect(secondRunUrls).toHaveLength(tileCount - 10);
    for (const url of firstRunUrls.slice(0, 10)) expect(secondRunUrls).not.toContain(url);
  });

  test('has nothing to download for an area that is already saved', async ({ page, tileMap }) => {
    await startSave({ page, tileMap });
    await expect(page.getByTestId('saving')).toContainText('Area saved');

    const dialog = await openSaveDialog({ page, tileMap });
    await expect(dialog).toContainText('This area is already saved');
    await expect(page.getByTestId('save-area-start')).toBeDisabled();
  });

  test('refuses an area larger than the cache', async ({ page, simulator, tileMap }) => {
    await simulator.view({ ...START_VIEW, zoom: 8 });
    const dialog = await openSaveDialog({ page, tileMap });
    await dialog.getByRole('radio', { name: 'Streets' }).click();
    await expect(dialog).toContainText('This won’t fit in the 1 GB tile cache');
    await expect(page.getByTestId('save-area-start')).toBeDisabled();
  });

  test('refuses to start offline', async ({ page, simulator, tileMap }) => {
    await simulator.network('none');
    const dialog = await openSaveDialog({ page, tileMap });
    await expect(dialog).toContainText('Saving an area needs internet');
    await expect(page.getByTestId('save-area-start')).toBeDisabled();
  });
});

test.describe('Show saved areas', () => {
  /** A view at zoom 10 gives two shades: Overview and Driving. */
  const countShadesAtCentre = (page) =>
    page.getByTestId('map').evaluate((map) => {
      const { x, y, width, height } = map.getBoundingClientRect();
      const centre = new DOMPoint(x + width / 2, y + height / 2);
      return [...map.querySelectorAll('[data-shading]')].filter((shape) =>
        shape.isPointInFill(centre.matrixTransform(shape.getScreenCTM().inverse())),
      ).length;
    });

  test.beforeEach(async ({ page, simulator, tileMap }) => {
    await tileMap.open();
    await simulator.network('none');
    await tileMap.openPicker();
    await page.getByTestId('saved-areas').click();
    await expect.poll(() => countShadesAtCentre(page)).toBe(2);
  });

  test('shades only the viewed area, at any zoom', async ({ page, simulator }) => {
    for (const zoom of [5, 10, 16]) {
      await simulator.view({ ...REMOTE_VIEW, zoom });
      await expect.poll(() => countShadesAtCentre(page)).toBe(0);
      await simulator.view({ ...START_VIEW, zoom });
      await expect.poll(() => countShadesAtCentre(page)).toBe(2);
    }
  });

  test('follows the selected style', async ({ page, tileMap }) => {
    await tileMap.selectStyle('cycle');
    await expect(page.getByTestId('shading-key')).toContainText('Saved in Cycling');
    await expect.poll(() => countShadesAtCentre(page)).toBe(0);
  });

  test('is removed by closing its key', async ({ app, page }) => {
    await app.tap('Hide saved areas');
    await expect(page.locator('[data-shading]')).toHaveCount(0);
  });
});
