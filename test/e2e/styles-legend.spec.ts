import { expect, START_VIEW, test } from './tile-map';

const EQUATOR_KM = 2 * Math.PI * 6371;

async function expectLegendAbove(page, obstacle) {
  await expect(async () => {
    const obstacleBox = await obstacle.boundingBox();
    for (const testId of ['scale-bar', 'map-credit']) {
      await expect(page.getByTestId(testId)).toBeInViewport({ ratio: 1 });
      const { y, height } = await page.getByTestId(testId).boundingBox();
      expect(y + height).toBeLessThanOrEqual(obstacleBox.y);
    }
  }).toPass();
}

test('the scale bar follows latitude', async ({ page, simulator, tileMap }) => {
  await tileMap.open();
  await simulator.network('none');

  for (const lat of [-12, -46]) {
    await simulator.view({ ...START_VIEW, lat });
    const kmPerPoint = (EQUATOR_KM * Math.cos((lat * Math.PI) / 180)) / (256 * 2 ** START_VIEW.zoom);
    await expect(page.getByTestId('scale-bar')).toHaveText('10 km');
    await expect(page.getByTestId('scale-line')).toHaveCSS('width', `${Math.round(10 / kmPerPoint)}px`);
  }
});

for (const viewport of [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
]) {
  test.describe(`at ${viewport.width}×${viewport.height}`, () => {
    test.use({ viewport });

    test('the scale bar and credit stay clear of the Nearest buttons and the sheet', async ({
      page,
      simulator,
      tileMap,
    }) => {
      await tileMap.open();
      await simulator.network('none');
      await expectLegendAbove(page, page.getByTestId('nearest-fuel'));

      await page.getByTestId('nearest-fuel').click();
      await expect(page.getByRole('button', { name: 'Navigate' })).toBeInViewport({ ratio: 1 });
      await expectLegendAbove(page, page.getByRole('dialog'));
    });
  });
}
