import { expect, test } from './fixtures';

const grantsAll = (grant) => ({ location: grant, background: grant, notifications: grant, precise: true });

test('a fresh install shows the notice, asks for permissions, and opens on the traveller', async ({
  app,
  page,
}) => {
  await app.install({ device: { grants: grantsAll('askable') } });
  await expect(page.getByText('Never drink and drive')).toBeVisible();
  await expect(page.getByText('Data may be inaccurate')).toBeVisible();
  expect(await app.device()).toMatchObject({ watching: false, grants: grantsAll('askable') });

  await app.passFirstRun();
  await expect(page.locator('[data-traveller="traveller_parked"]')).toBeInViewport();
  expect((await app.device()).grants).toEqual(grantsAll('granted'));
  await expect(app.markers('tag_fuel').first()).toBeVisible();

  await app.restart();
  await expect(page.getByTestId('first-run-next')).toHaveCount(0);
});

test('background location and notifications can be left, and Settings says what that costs', async ({
  app,
  page,
}) => {
  await app.install({ device: { grants: grantsAll('askable') } });
  await app.tap('I understand');
  await page.getByRole('switch', { name: 'Background location' }).click();
  await app.tap('Allow location');
  await expect(page.getByTestId('first-run-next')).toHaveText('Allow alerts');
  await app.tap('Not now');

  await app.openTab('Settings');
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await page.getByText('Alerts stop when you leave the app.').click();
  await expect(page.getByText('Alerts stop when you leave the app.')).toHaveCount(0);
  await expect.poll(app.device).toMatchObject({ backgroundTask: true });
});

test('with location denied the map shows the continent, and a banner opens system settings', async ({
  app,
  page,
}) => {
  await app.install({ device: { grants: grantsAll('blocked') } });
  await app.passFirstRun();
  await expect(app.markers('cluster').first()).toBeVisible();
  await expect(page.locator('[data-traveller]')).toHaveCount(0);

  await page.getByTestId('location-banner').click();
  await expect.poll(app.device).toMatchObject({ opened: ['settings'] });

  await page.getByTestId('nearest-fuel').click();
  await expect(page.getByRole('dialog').getByText('Distances are from the map centre.')).toBeVisible();
});
