import { MAP_STYLE_IDS } from '@/constants/map-styles';

import { expect, REMOTE_VIEW, START_VIEW, test } from './tile-map';

const EAST_VIEW = { ...START_VIEW, lon: START_VIEW.lon + 0.4 };
const MIDPOINT_VIEW = { ...START_VIEW, lon: START_VIEW.lon + 0.2 };

async function expectOnlyViewedAreaDrawn({ simulator, tileMap }, style) {
  await simulator.view(MIDPOINT_VIEW);
  await tileMap.expectSavedTilesOf(style);

  await simulator.view({ ...START_VIEW, zoom: 9 });
  await tileMap.expectAllTiles('saved');

  await simulator.view({ ...START_VIEW, zoom: 12 });
  await tileMap.expectAllTiles('enlarged');

  await simulator.view(REMOTE_VIEW);
  await tileMap.expectAllTiles('missing');
}

for (const style of MAP_STYLE_IDS) {
  test(`check 6, ${style}: a viewed area pans and zooms offline, and an unvisited one is grey`, async ({
    app,
    page,
    simulator,
    tileMap,
  }) => {
    await tileMap.open({ mapStyle: style });
    await simulator.view(EAST_VIEW);
    await simulator.network('none');
    await expectOnlyViewedAreaDrawn({ simulator, tileMap }, style);

    await test.step('after a restart while offline', async () => {
      await app.restart();
      await expect(page.getByTestId('light-cell')).toHaveAccessibleName(/red/);
      await expect(page.getByTestId('scale-bar')).toHaveText('10 km');
      await tileMap.expectAllTiles('saved');
      await expectOnlyViewedAreaDrawn({ simulator, tileMap }, style);
    });
  });
}

test.describe('offline, with one view saved', () => {
  test.beforeEach(async ({ simulator, tileMap }) => {
    await tileMap.open();
    await simulator.network('none');
  });

  test('the "Lower detail" hint shows only while tiles are enlarged', async ({ app, tileMap }) => {
    await app.tap('Zoom in');
    await tileMap.expectAllTiles('enlarged');
    await expect(tileMap.hint).toContainText('Lower detail');

    await app.tap('Zoom out');
    await tileMap.expectAllTiles('saved');
    await expect(tileMap.hint).toBeHidden();
  });

  test('a tile is enlarged by three levels at most', async ({ simulator, tileMap }) => {
    await simulator.view({ ...START_VIEW, zoom: 13 });
    await tileMap.expectAllTiles('enlarged');

    await simulator.view({ ...START_VIEW, zoom: 14 });
    await tileMap.expectAllTiles('missing');
    await expect(tileMap.hint).toContainText('This area isn’t saved');
  });

  test('markers and the position are drawn over grey tiles', async ({ app, page, simulator, tileMap }) => {
    await simulator.fix({ lat: REMOTE_VIEW.lat, lon: REMOTE_VIEW.lon });
    await simulator.view(REMOTE_VIEW);
    await tileMap.expectAllTiles('missing');
    await expect(app.markers().first()).toBeVisible();
    await expect(page.locator('[data-traveller]')).toBeInViewport();
  });

  for (const [state, view] of [
    ['missing', REMOTE_VIEW],
    ['enlarged', { ...START_VIEW, zoom: 12 }],
  ]) {
    test(`${state} tiles are replaced when the signal returns`, async ({ simulator, tileMap }) => {
      await simulator.view(view);
      await tileMap.expectAllTiles(state);

      await simulator.network('cellular');
      await tileMap.expectSavedTilesOf('standard');
      await expect(tileMap.hint).toBeHidden();
    });
  }

  test('a style with nothing saved offers the style that has the view', async ({ tileMap }) => {
    await tileMap.selectStyle('topo2');
    await tileMap.expectAllTiles('missing');
    await expect(tileMap.offer).toContainText('Use Standard');

    await tileMap.offer.click();
    await tileMap.expectSavedTilesOf('standard');
    await expect(tileMap.offer).toBeHidden();
  });
});

test('a failing source is reported, and retried after the back-off', async ({ simulator, tileMap }) => {
  await tileMap.open();
  await simulator.fault('tiles', 'fail');
  await simulator.view(REMOTE_VIEW);
  await expect(tileMap.hint).toContainText('The map isn’t loading');

  await simulator.fault('tiles', 'none');
  await simulator.advance(60);
  await tileMap.expectAllTiles('saved');
  await expect(tileMap.hint).toBeHidden();
});
