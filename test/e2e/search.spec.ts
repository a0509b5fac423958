import { expect, test } from './fixtures';

const metres = (row) => {
  const [, figure, unit] = /([\d,.]+) (k?m)$/.exec(row.trim());
  return Number(figure.replace(',', '')) * (unit === 'km' ? 1000 : 1);
};

test('check 11: "roy" lists names that hold it, nearest first, and "zzzq" lists none', async ({
  app,
  page,
  simulator,
}) => {
  const [input, results] = [page.getByTestId('search-input'), page.getByTestId('search-result')];
  await app.open();
  await simulator.network('none');
  await page.getByTestId('search-open').click();
  await expect(input).toBeFocused();

  await page.keyboard.type('r');
  await expect(page.getByText('Type at least 2 characters')).toBeVisible();
  await page.keyboard.type('oy');
  await expect(results.nth(2)).toBeVisible();
  await expect(results.filter({ hasNotText: /roy/i })).toHaveCount(0);
  const distances = (await results.allInnerTexts()).map(metres);
  expect(distances).toEqual([...distances].sort((a, b) => a - b));

  await input.fill('zzzq');
  await expect(page.getByText('No places match')).toBeVisible();
  await expect(results).toHaveCount(0);
});

test('a tap on a result centres the map on it and opens its sheet', async ({ app, page }) => {
  await app.open();
  await page.getByTestId('search-open').click();
  await page.getByTestId('search-input').fill('roy');
  const result = page.getByTestId('search-result').nth(1);
  const row = await result.innerText();
  await result.click();

  await expect(page.getByTestId('search-input')).toHaveCount(0);
  await expect(page.getByTestId('point-name')).toHaveText(row.split('\n').find((line) => /roy/i.test(line)));
  const offCentre = async () => {
    const { x, width } = await app.markers('selected').boundingBox();
    return Math.abs(x + width / 2 - page.viewportSize().width / 2);
  };
  await expect.poll(offCentre).toBeLessThan(3);

  await page.getByTestId('point-close').click();
  await page.getByTestId('search-open').click();
  await expect(page.getByTestId('search-input')).toHaveValue('');
});

test('before the first sync, search says so and answers once the data comes', async ({
  app,
  page,
  simulator,
}) => {
  await app.install({ device: { connection: 'none' }, settings: { disclaimerAccepted: true } });
  await page.getByTestId('search-open').click();
  await page.getByTestId('search-input').fill('roy');
  await expect(page.getByRole('dialog', { name: 'Search' })).toContainText('No point data yet');

  await simulator.network('cellular');
  await expect(page.getByTestId('search-result').first()).toContainText(/roy/i);
});
