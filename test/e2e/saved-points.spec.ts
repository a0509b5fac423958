import { readFileSync } from 'node:fs';

import { expect, test } from './fixtures';
import {
  dragElement,
  expectNoSeriousViolations,
  INPUT_DEVICES,
  openMapWithPubs,
  SPECIAL_TEXT,
} from './saved-support';

const PHOTO = { name: 'roos.png', mimeType: 'image/png', buffer: readFileSync('assets/images/icon.png') };
const NOTE = 'A big mob by the tank';

const getField = (page, name) => page.getByRole('textbox', { name });
const selectOption = (page, name) => page.getByRole('radio', { name }).click();

async function choosePhotos(page, app, buttonName, photoCount) {
  const chooser = page.waitForEvent('filechooser');
  await app.tap(buttonName);
  await (await chooser).setFiles(Array(photoCount).fill(PHOTO));
}

/** Counts the records in the IndexedDB store that replaces the photo directory in the browser. */
function countStoredPhotos(page) {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        const openRequest = indexedDB.open('photos');
        openRequest.onsuccess = () => {
          const countRequest = openRequest.result.transaction('files').objectStore('files').count();
          countRequest.onsuccess = () => resolve(countRequest.result);
        };
      }),
  );
}

const expectPhotoCount = (page, expectedCount) =>
  expect.poll(() => countStoredPhotos(page)).toBe(expectedCount);

/** Long-presses the map and fills in a wildlife point, "Dusk roos", with `NOTE` and one photo. */
async function fillNewPoint(page, app) {
  await app.longPressMap();
  await getField(page, 'Name').fill('Dusk roos');
  await selectOption(page, 'Wildlife');
  await getField(page, 'Note').fill(NOTE);
  await choosePhotos(page, app, 'From library', 1);
  await expect(page.getByText('1 of 5')).toBeVisible();
}

async function saveNewPoint(page, app) {
  await fillNewPoint(page, app);
  await app.tap('Save');
  await expect(app.markers('tag_wildlife')).toHaveCount(1);
}

test.beforeEach(({ page, app }) => openMapWithPubs(page, app));

test('check 7: a point with a note and a photo persists across a restart, and Delete removes both', async ({
  page,
  app,
}) => {
  await app.openTab('Saved');
  await selectOption(page, 'My points');
  await expect(page.getByText('Nothing saved yet')).toBeVisible();

  await app.tap('Go to the map');
  await saveNewPoint(page, app);
  await app.openTab('Saved');
  await expect(page.getByTestId('saved-row')).toHaveText(/Dusk roos.*Wildlife · 1 photo.*km/);

  await app.restart();
  await expect(app.markers('tag_wildlife')).toHaveCount(1);
  await app.openTab('Saved');
  await page.getByTestId('saved-row').click();
  await expect(getField(page, 'Note')).toHaveValue(NOTE);
  const thumbnail = page.getByRole('button', { name: 'Photo 1' }).locator('img');
  await expect(thumbnail).not.toHaveJSProperty('naturalWidth', 0);
  await expectPhotoCount(page, 1);

  await app.tap('Delete');
  await page.getByTestId('confirm').click();
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  await expect(app.markers('tag_wildlife')).toHaveCount(0);
  await expectPhotoCount(page, 0);
});

test('the editor shows a validation error beside each invalid field', async ({ page, app }) => {
  await app.longPressMap();
  await getField(page, 'Note').fill('x'.repeat(1001));
  await app.tap('Save');
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await expect(page.getByText('Use at most 1,000 characters. This has 1,001.')).toBeVisible();
  await expectNoSeriousViolations(page);
});

test('the editor stores at most five photos', async ({ page, app }) => {
  await app.longPressMap();
  await choosePhotos(page, app, 'Take photo', 1);
  await choosePhotos(page, app, 'From library', 5);
  await expect(page.getByText('A point holds 5 photos')).toBeVisible();
  await expectPhotoCount(page, 5);
});

test('removing an unsaved photo deletes its file', async ({ page, app }) => {
  await fillNewPoint(page, app);
  await app.tap('Photo 1');
  await app.tap('Remove photo');
  await expect(page.getByText('0 of 5')).toBeVisible();
  await expectPhotoCount(page, 0);
});

test('an unsaved draft is restored after a restart', async ({ page, app }) => {
  await fillNewPoint(page, app);
  await page.reload();
  await expect(getField(page, 'Note')).toHaveValue(NOTE);
  await expect(page.getByText('1 of 5')).toBeVisible();
});

test('Cancel discards a draft and its photo only after confirmation', async ({ page, app }) => {
  await fillNewPoint(page, app);
  await app.tap('Cancel');
  await app.tap('Keep editing');
  await expect(getField(page, 'Note')).toHaveValue(NOTE);

  await app.tap('Cancel');
  await app.tap('Discard');
  await expect(getField(page, 'Note')).toBeHidden();
  await expectPhotoCount(page, 0);
});

test('a name and note with special characters are stored and shown as plain text', async ({ page, app }) => {
  await saveNewPoint(page, app);
  await app.markers('tag_wildlife').click();
  await getField(page, 'Name').fill(SPECIAL_TEXT);
  await getField(page, 'Note').fill(SPECIAL_TEXT);
  await selectOption(page, 'Lookout');
  await app.tap('Save');
  await expect(getField(page, 'Note')).toBeHidden();

  await app.restart();
  await expect(app.markers('tag_lookout')).toHaveAccessibleName(`${SPECIAL_TEXT}, Lookout`);
  await app.openTab('Saved');
  await page.getByTestId('saved-row').getByText(SPECIAL_TEXT).click();
  await expect(getField(page, 'Note')).toHaveValue(SPECIAL_TEXT);
});

for (const { inputName, hasTouch } of INPUT_DEVICES) {
  test.describe(`${inputName} input`, () => {
    test.use({ hasTouch });

    test('a swipe deletes a custom point only after confirmation', async ({ page, app }) => {
      const row = page.getByTestId('saved-row');
      await saveNewPoint(page, app);
      await app.openTab('Saved');

      await dragElement(row, { deltaX: -140 });
      await expect(page.getByText('“Dusk roos” and its 1 photo')).toBeVisible();
      await app.tap('Cancel');
      await expectPhotoCount(page, 1);

      await dragElement(row, { deltaX: -140 });
      await app.tap('Delete');
      await expect(page.getByText('Nothing saved yet')).toBeVisible();
      await expectPhotoCount(page, 0);
    });
  });
}
