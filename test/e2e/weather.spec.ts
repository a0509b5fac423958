import { expect, test } from './fixtures';

test('check 9: offline, fetched weather is shown with its age', async ({ page, app, simulator }) => {
  await app.open();
  await simulator.fix({ lat: -30.12678, lon: 135.45321 });
  const request = page.waitForRequest(/\/weather\?/);
  await app.openTab('Weather');
  expect(new URL((await request).url()).search).toBe('?lat=-30.13&lon=135.45');
  await expect(page.getByTestId('weather-current')).toContainText(/Now.*31°CPartly cloudyWind NW 18 km\/h/);
  await expect(page.getByTestId('weather-day').nth(3)).toContainText('23°33°80%14 mm');

  await simulator.network('none');
  await simulator.advance(20 * 60);
  await app.restart();
  await simulator.fix({ lat: -30.63, lon: 135.45 });
  await app.openTab('Weather');
  await expect(page.getByTestId('weather-age')).toContainText(/Saved weather from 2\d minutes ago/);
  await expect(page.getByTestId('weather-day')).toHaveCount(7);
  await expect(page.getByText('This is for a place 56 km away.')).toBeVisible();
});

test('check 9: with no cache it says to connect, and fetches when it can', async ({
  page,
  app,
  simulator,
}) => {
  await app.open();
  await simulator.network('none');
  await app.openTab('Weather');
  await expect(page.getByText('Connect to fetch weather')).toBeVisible();
  await simulator.network('cellular');
  await expect(page.getByTestId('weather-day')).toHaveCount(7);
});

test('weather that takes over 10 s is given up, and can be asked for again', async ({
  page,
  app,
  simulator,
}) => {
  await app.open();
  await simulator.fault('weather', 'hang');
  await app.openTab('Weather');
  await expect(page.getByText('Fetching weather')).toBeVisible();
  await simulator.advance(10);
  await expect(page.getByText('Connect to fetch weather')).toBeVisible();

  await simulator.fault('weather', 'none');
  await app.tap('Refresh weather');
  await expect(page.getByTestId('weather-age')).toContainText('Updated just now');
});

test('reviews show online, and need internet offline', async ({ page, app, simulator }) => {
  await app.open();
  await page.getByTestId('nearest-pub').click();
  await expect(page.getByRole('img', { name: '4.2 out of 5' })).toBeVisible();
  await expect(page.getByTestId('review')).toHaveCount(5);

  await simulator.network('none');
  await expect(page.getByText('Reviews need internet')).toBeVisible();
  await expect(page.getByTestId('review')).toHaveCount(0);
  await simulator.network('wifi');
  await expect(page.getByTestId('review')).toHaveCount(5);
});

test('reviews that are refused or take over 10 s need internet', async ({ page, app, simulator }) => {
  await app.open();
  await simulator.fault('reviews', 'fail');
  await page.getByTestId('nearest-pub').click();
  await expect(page.getByText('Reviews need internet')).toBeVisible();

  await simulator.fault('reviews', 'hang');
  await page.getByText('Try again').click();
  await expect(page.getByText('Fetching reviews')).toBeVisible();
  await simulator.advance(10);
  await expect(page.getByText('Reviews need internet')).toBeVisible();
});

test('a venue that nobody has rated has no reviews', async ({ page, app }) => {
  await page.route(/\/reviews\?/, (route) => route.fulfill({ json: { reviews: [] } }));
  await app.open();
  await page.getByTestId('nearest-pub').click();
  await expect(page.getByText('No reviews')).toBeVisible();
});
