import { servePlaces } from './dataset';
import { expect, test } from './fixtures';

test.beforeEach(async ({ app, page }) => {
  await servePlaces(page, [
    ['Roadhouse Bar', 'pub', -29.93, 135],
    ['Roadhouse Pumps', 'fuel', -29.93, 135],
    ['Roadhouse Camp', 'camp_free', -29.93, 135],
    ['Top Pub', 'pub', -30.15, 135],
    ['Bottom Pub', 'pub', -30.152, 135.002],
    ['Motel', 'hotel', -30, 135.1],
    ['Hill site', 'tower', -30, 134.9, { operator: 'Telstra' }],
    ['Town site', 'tower', -30.07, 134.9, { operator: 'TPG-Vodafone' }],
  ]);
  await app.open({ controls: { position: { lat: -30, lon: 135 } } });
});

test('a fourth chip is added, and a fifth is refused with a toast', async ({ app, page }) => {
  const selected = page.getByRole('checkbox', { checked: true });
  await expect(selected).toHaveText([/PUB/, /FUL/, /CMF/]);
  await page.getByTestId('chip-hotel').click();
  await expect(app.markers('tag_hotel')).toHaveText('HTL');

  await page.getByTestId('chip-tower').click();
  await expect(page.getByTestId('toast')).toContainText('Up to 4 categories');
  await expect(selected).toHaveText([/PUB/, /FUL/, /CMF/, /HTL/]);
});

test('towers are coloured by operator, which the sheet names', async ({ app, page }) => {
  await page.getByTestId('chip-tower').click();
  await expect(app.markers('tag_telstra').locator('path').first()).toHaveAttribute('fill', '#1B2A8C');
  await app.markers('tag_vodafone').click();
  await expect(page.getByRole('dialog')).toContainText('Mobile tower · Vodafone/TPG');
});

test('a cluster opens on a tap', async ({ app }) => {
  await app.markers('cluster_2').click();
  await expect(app.markers('tag_pub')).toHaveCount(2);
  for (const marker of await app.markers('tag_pub').all()) await expect(marker).toBeInViewport();
});

test('a drag that starts on a marker does not open it', async ({ app, page, simulator }) => {
  await app.markers('cluster_3').hover();
  await page.mouse.down();
  await page.mouse.move(120, 500, { steps: 4 });
  await page.mouse.up();
  await simulator.advance(1);

  await expect(page.getByTestId('recentre')).toHaveAccessibleName('Recentre on you');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('each of the points on one spot can be reached', async ({ app, page }) => {
  for (const name of ['Roadhouse Bar', 'Roadhouse Pumps', 'Roadhouse Camp']) {
    await app.markers('cluster_3').click();
    await page.getByTestId('stacked-place').filter({ hasText: name }).click();
    await expect(page.getByTestId('point-name')).toHaveText(name);
    await page.getByTestId('point-close').click();
  }
});

test('the distance filter hides markers beyond it', async ({ app, page }) => {
  await expect(app.markers()).toHaveCount(2);
  for (const [choice, count] of [
    ['10 km', 1],
    ['5 km', 0],
    ['All', 2],
  ]) {
    await page.getByTestId('filter-open').click();
    await page.getByRole('radio', { name: choice, exact: true }).click();
    await expect(app.markers()).toHaveCount(count);
  }
});

test('the arrow follows the course, and the screen stays awake only while following on the move', async ({
  app,
  page,
  simulator,
}) => {
  const arrow = page.locator('[data-traveller="traveller_moving"] svg');
  const drive = async (lon) => {
    for (const step of [0, 0.0002])
      await simulator.fix({ lat: -30, lon: lon + step, speedMs: 20, courseDeg: 80 });
  };
  await drive(135);
  await expect(arrow).toHaveCSS('rotate', '80deg');
  await expect.poll(app.device).toMatchObject({ awake: true });

  await page.mouse.move(150, 560);
  await page.mouse.down();
  await page.mouse.move(250, 500, { steps: 4 });
  await page.mouse.up();
  await drive(137);
  await expect(arrow).not.toBeInViewport();
  await expect.poll(app.device).toMatchObject({ awake: false });

  await page.getByTestId('recentre').click();
  await expect(arrow).toBeInViewport();
  await simulator.fix({ lat: -30, lon: 137.0003, speedMs: 0 });
  await expect(page.locator('[data-traveller="traveller_parked"]')).toBeInViewport();
  await expect.poll(app.device).toMatchObject({ awake: false });
});
