import { expect, test as base } from './fixtures';

export { expect };

/** The simulated position, at the zoom that the app opens with. */
export const START_VIEW = { lat: -32.17, lon: 138.2, zoom: 10 };
/** Shares no tile with `START_VIEW` at zoom 7 or deeper. */
export const REMOTE_VIEW = { lat: -23.7, lon: 133.88, zoom: 10 };

/** Runs in the page. Returns the addresses of drawn tiles whose pixels differ from the source's for `style`. */
async function findMismatchedTiles(style) {
  function readPixels(image) {
    const context = new OffscreenCanvas(256, 256).getContext('2d');
    context.drawImage(image, 0, 0);
    return context.getImageData(0, 0, 256, 256).data;
  }

  const mismatches = [];
  for (const tile of document.querySelectorAll('[data-address]')) {
    const response = await fetch(`/tiles/${style}/${tile.dataset.address}`);
    const expected = readPixels(await createImageBitmap(await response.blob()));
    if (readPixels(tile).some((value, index) => value !== expected[index]))
      mismatches.push(tile.dataset.address);
  }
  return mismatches;
}

function createTileMap(page, app) {
  const tiles = page.locator('[data-address]');
  const getTileStates = () =>
    tiles.evaluateAll((elements) => [...new Set(elements.map(({ dataset }) => dataset.tile))]);

  const tileMap = {
    hint: page.getByTestId('tile-hint'),
    offer: page.getByTestId('tile-offer'),

    /** Opens the app online and waits until the tiles of `START_VIEW` have loaded. */
    async open({ mapStyle = 'standard', googleDrawn = false } = {}) {
      const position = { lat: START_VIEW.lat, lon: START_VIEW.lon };
      await app.open({ settings: { mapStyle }, controls: { position, googleDrawn } });
      await app.simulator.view(START_VIEW);
    },

    openPicker: () => page.getByTestId('style-open').click(),

    async selectStyle(style) {
      await tileMap.openPicker();
      await page.getByTestId(`style-${style}`).click();
    },

    /** The `z/x/y` of each tile in view, sorted. */
    getAddresses: () =>
      tiles.evaluateAll((elements) => elements.map(({ dataset }) => dataset.address).sort()),

    /** Waits until there are tiles in view and each has `state` as its `data-tile`. */
    expectAllTiles: (state) => expect.poll(getTileStates).toEqual([state]),

    /** Waits until each tile in view comes from the cache and equals the source's tile for `style`. */
    async expectSavedTilesOf(style) {
      await tileMap.expectAllTiles('saved');
      await expect.poll(() => page.evaluate(findMismatchedTiles, style)).toEqual([]);
    },
  };
  return tileMap;
}

/** Adds `tileMap`, which drives the style picker and inspects the drawn tiles. */
export const test = base.extend({
  tileMap: ({ page, app }, provide) => provide(createTileMap(page, app)),
});
