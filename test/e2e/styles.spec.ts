import { MAP_STYLE_IDS } from '@/constants/map-styles';

import { servePlaces } from './dataset';
import { expect, REMOTE_VIEW, START_VIEW, test } from './tile-map';

/** The screen position of each marker and the path of each line. */
const getOverlayGeometry = (page) =>
  page
    .locator('[data-marker], [data-line]')
    .evaluateAll((elements) =>
      elements
        .map((element) => element.getAttribute('d') ?? `${element.dataset.marker} ${element.style.transform}`)
        .sort(),
    );

test.describe('the picker', () => {
  test('lists five styles with different previews, and marks the one in use', async ({ page, tileMap }) => {
    await tileMap.open({ mapStyle: 'topo' });
    await tileMap.openPicker();

    const cards = page.getByRole('radio');
    await expect(cards).toHaveText([/Standard/, /Satellite/, /In useTopo/, /Cycling/, /Topo 2/]);
    await expect(page.getByRole('radio', { checked: true })).toHaveAccessibleName(/^Topo\./);
    const countLoadedPreviews = () =>
      cards
        .locator('img')
        .evaluateAll(
          (images) => new Set(images.filter((image) => image.naturalWidth > 0).map(({ src }) => src)).size,
        );
    await expect.poll(countLoadedPreviews).toBe(5);
  });

  test('shows all five styles without scrolling at 360×640', async ({ page, tileMap }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await tileMap.open();
    await tileMap.openPicker();
    for (const style of MAP_STYLE_IDS)
      await expect(page.getByTestId(`style-${style}`)).toBeInViewport({ ratio: 1 });
  });

  test('gives the size of each style, and whether this view is saved', async ({
    page,
    simulator,
    tileMap,
  }) => {
    await tileMap.open({ mapStyle: 'topo' });
    await simulator.view({ ...START_VIEW, zoom: 9 });
    await tileMap.selectStyle('cycle');
    await simulator.view({ ...START_VIEW, zoom: 9 });
    await simulator.network('none');
    await simulator.view(START_VIEW);

    await tileMap.openPicker();
    await expect(page.getByTestId('style-topo')).toHaveAccessibleName(
      /\. [1-9][\d.]* [KM]B\..*This view is saved/,
    );
    await expect(page.getByTestId('style-cycle')).toHaveAccessibleName(
      /\. [1-9][\d.]* [KM]B\..*View partly saved/,
    );
    await expect(page.getByTestId('style-satellite')).toHaveAccessibleName(
      /\. 0 MB\..*This view isn’t saved/,
    );
  });
});

test.describe('switching style', () => {
  test('replaces every tile with that of the selected style', async ({ page, tileMap }) => {
    await tileMap.open({ mapStyle: 'topo2' });
    for (const style of MAP_STYLE_IDS) {
      await tileMap.selectStyle(style);
      await expect(page.getByRole('dialog', { name: 'Map style' })).toBeHidden();
      await tileMap.expectSavedTilesOf(style);
    }
  });

  test('removes the old tiles before the new ones arrive', async ({ simulator, tileMap }) => {
    await tileMap.open();
    await simulator.fault('tiles', 'hang');
    await tileMap.selectStyle('cycle');
    await tileMap.expectAllTiles('missing');
  });

  test('keeps the camera, markers, selection and lines', async ({ app, page, simulator, tileMap }) => {
    await servePlaces(page, [
      ['Gap Roadhouse', 'fuel', -32.05, 138.25],
      ['Creek Hotel', 'pub', -32, 138.1],
    ]);
    await tileMap.open();
    await simulator.fix({ lat: -32.17, lon: 138.2 });
    await page.getByTestId('record').click();
    await expect(page.getByTestId('record')).toContainText('0 m');
    for (const lat of [-32.165, -32.16]) {
      await simulator.advance(20);
      await simulator.fix({ lat, lon: 138.2 });
    }
    await page.getByTestId('nearest-fuel').click();
    await expect(app.markers('selected')).toHaveCount(1);
    await simulator.view({ lat: -32.25, lon: 138.15, zoom: 10 });
    await expect(app.markers('tag_pub')).toHaveCount(1);
    await expect(page.locator('[data-line]')).toHaveCount(2);
    const expectedAddresses = await tileMap.getAddresses();
    const expectedGeometry = await getOverlayGeometry(page);

    await tileMap.selectStyle('satellite');
    await tileMap.expectSavedTilesOf('satellite');
    expect(await tileMap.getAddresses()).toEqual(expectedAddresses);
    expect(await getOverlayGeometry(page)).toEqual(expectedGeometry);
    await expect(page.getByTestId('point-name')).toHaveText('Gap Roadhouse');
  });

  test('survives a restart', async ({ app, page, tileMap }) => {
    await tileMap.open();
    await tileMap.selectStyle('cycle');
    await tileMap.expectSavedTilesOf('cycle');

    await app.restart();
    await expect(page.getByTestId('style-open')).toHaveAccessibleName('Map style: Cycling');
    await tileMap.expectSavedTilesOf('cycle');
  });
});

test.describe('Google-drawn styles', () => {
  test('the simulator switch makes the first three Google-drawn, and none claims to be saved', async ({
    app,
    page,
    tileMap,
  }) => {
    await tileMap.open();
    await app.tap('Simulator');
    await Promise.all([page.waitForEvent('load'), app.tap('Google-drawn')]);
    await tileMap.expectAllTiles('live');

    await tileMap.openPicker();
    const googleCards = page.getByRole('radio', { name: /By Google.*May be blank offline/ });
    await expect(googleCards).toHaveText([/Standard/, /Satellite/, /Topo/]);
    await expect(page.getByText('Google doesn’t let apps save its maps')).toBeVisible();
  });

  test('nothing is stored for them', async ({ app, page, simulator, tileMap }) => {
    await tileMap.open({ googleDrawn: true });
    await simulator.view(REMOTE_VIEW);
    await tileMap.expectAllTiles('live');

    await app.openTab('Settings');
    await expect(page.getByTestId('tile-cache')).toContainText('In all0 MB of 1 GB');
    await expect(page.getByText('By Google, not saved')).toHaveCount(3);
  });

  test('offline, a saved raster style is offered instead', async ({ simulator, tileMap }) => {
    await tileMap.open({ mapStyle: 'topo2', googleDrawn: true });
    await simulator.network('none');
    await tileMap.selectStyle('standard');
    await expect(tileMap.offer).toContainText('Use Topo 2');
  });

  test('the credit follows the style, also offline', async ({ page, simulator, tileMap }) => {
    await tileMap.open({ googleDrawn: true });
    await simulator.network('none');
    await expect(page.getByTestId('map-credit')).toHaveText('Map data © Google');

    await tileMap.selectStyle('cycle');
    await expect(page.getByTestId('map-credit')).toHaveText('Sample map');
  });
});
