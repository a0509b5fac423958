import { expect, test } from './fixtures';
import {
  addFavourites,
  BILLS,
  CROWN,
  dragElement,
  expectNoSeriousViolations,
  INPUT_DEVICES,
  openMapWithPubs,
  openPointSheet,
  ROYAL,
  updateDataset,
} from './saved-support';

/** Adds `pubs` as favourites, opens the Saved tab and returns the locator of its rows. */
async function openFavourites(page, app, pubs) {
  await openMapWithPubs(page, app);
  await addFavourites(page, app, pubs);
  await app.openTab('Saved');
  return page.getByTestId('saved-row');
}

test('favourites are sorted by distance from the latest fix', async ({ page, app, simulator }) => {
  const rows = await openFavourites(page, app, [CROWN, ROYAL]);
  await expect(rows).toHaveText([/Royal.*6\.5 km/, /Crown.*15 km/]);

  await simulator.fix({ lat: -31.9, lon: 138.08 });
  await expect(rows).toHaveText([/Crown.*2\.2 km/, /Royal.*14 km/]);
});

test('the Favourite button toggles off', async ({ page, app }) => {
  await openMapWithPubs(page, app);
  await openPointSheet(app, ROYAL);
  await app.tap('Favourite');
  await app.tap('Favourited');
  await expect(page.getByRole('button', { name: 'Favourite', exact: true })).toBeVisible();

  await app.restart();
  await app.openTab('Saved');
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
});

test('a favourite stays listed after a data update removes its point', async ({ page, app }) => {
  const rows = await openFavourites(page, app, [BILLS]);
  await updateDataset(page, app, [ROYAL]);

  await app.restart();
  await app.openTab('Saved');
  await expect(rows).toContainText(`${BILLS.name}no longer in database`);
  await expectNoSeriousViolations(page);
});

test('a stored name with special characters reaches Navigate as plain text', async ({ page, app }) => {
  const rows = await openFavourites(page, app, [BILLS]);
  // Without the point in the dataset, the name can only come from the personal database.
  await updateDataset(page, app, [ROYAL]);
  await app.restart();
  await app.openTab('Saved');

  await rows.click();
  await expect(page.getByTestId('point-name')).toHaveText(BILLS.name);
  await app.tap('Navigate');
  await expect
    .poll(app.device)
    .toMatchObject({ opened: [{ name: BILLS.name, lat: BILLS.lat, lon: BILLS.lon }] });
});

for (const { inputName, hasTouch } of INPUT_DEVICES) {
  test.describe(`${inputName} input`, () => {
    test.use({ hasTouch });

    test('a swipe removes a favourite without opening it', async ({ page, app }) => {
      const rows = await openFavourites(page, app, [ROYAL, CROWN]);
      await dragElement(rows.first(), { deltaX: -140 });
      await expect(rows).toHaveText([/Crown/]);
      await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Saved');

      await app.restart();
      await app.openTab('Saved');
      await expect(rows).toHaveText([/Crown/]);
    });
  });
}
