import { expect, START_VIEW, test } from './tile-map';

const NONZERO_SIZE = '[1-9][\\d.]* [KM]B';

test.beforeEach(async ({ app, simulator, tileMap }) => {
  await tileMap.open();
  await tileMap.selectStyle('cycle');
  await simulator.view(START_VIEW);
  await app.openTab('Settings');
});

async function clearCache(page) {
  await page.getByTestId('clear-cache').click();
  await page.getByTestId('confirm').click();
  await expect(page.getByTestId('tile-cache')).toContainText('In all0 MB of 1 GB');
  await expect(page.getByTestId('clear-cache')).toBeEnabled();
}

test('Settings gives the cache size in all and per style', async ({ page }) => {
  const card = page.getByTestId('tile-cache');
  for (const label of ['In all', 'Standard', 'Cycling'])
    await expect(card).toContainText(new RegExp(label + NONZERO_SIZE));
  for (const label of ['Satellite', 'Topo', 'Topo 2']) await expect(card).toContainText(`${label}0 MB`);
});

test('cancelling Clear cache keeps the tiles', async ({ app, page, simulator, tileMap }) => {
  await simulator.network('none');
  await page.getByTestId('clear-cache').click();
  await expect(page.getByRole('dialog')).toContainText(new RegExp(`This deletes ${NONZERO_SIZE}`));
  await app.tap('Cancel');

  await app.restart();
  await tileMap.expectSavedTilesOf('cycle');
});

test('Clear cache deletes the tiles of every style', async ({ app, page, simulator, tileMap }) => {
  await simulator.network('none');
  await clearCache(page);

  await app.openTab('Map');
  await tileMap.expectAllTiles('missing');
  await tileMap.selectStyle('standard');
  await expect(tileMap.hint).toContainText('This area isn’t saved');
  await tileMap.expectAllTiles('missing');
});

test('Clear cache keeps the point data', async ({ app, page, simulator }) => {
  await simulator.network('none');
  await clearCache(page);

  await app.restart();
  await app.hasPoints();
});

test('online, the view is fetched again on returning to the map', async ({ app, page, tileMap }) => {
  await clearCache(page);

  await app.openTab('Map');
  await tileMap.expectSavedTilesOf('cycle');
});
