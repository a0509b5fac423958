import { expect, test } from './fixtures';
import {
  addCrawlStops,
  BILLS,
  closePointSheet,
  CROWN,
  dragElement,
  expectNoSeriousViolations,
  INPUT_DEVICES,
  openMapWithPubs,
  openPointSheet,
  ROYAL,
  SPECIAL_TEXT,
  updateDataset,
} from './saved-support';

/** Directions on screen, as the signs of the x and y deltas. */
const EAST = { x: 1, y: 0 };
const NORTH = { x: 0, y: -1 };
const SOUTH_WEST = { x: -1, y: 1 };

function expectStops(page, pubs) {
  const stops = page.getByTestId('crawl-stop');
  return Promise.all([
    expect(stops).toHaveCount(pubs.length),
    expect(stops).toContainText(pubs.map(({ name }, index) => `${name}Stop ${index + 1}`)),
  ]);
}

async function submitName(page, app, buttonName, crawlName) {
  const nameField = page.getByRole('textbox', { name: 'Name' });
  await app.tap(buttonName);
  await nameField.fill(crawlName);
  await app.tap('Save');
  await expect(nameField).toBeHidden();
}

/** Creates a crawl for each name, and ends on the list of crawls. */
async function createCrawls(page, app, crawlNames) {
  await app.openTab('Crawl');
  for (const crawlName of crawlNames) {
    await submitName(page, app, 'New crawl', crawlName);
    await expect(page.getByText('No stops yet')).toBeVisible();
    await app.tap('All crawls');
  }
}

/** Returns the direction of each segment in the route's SVG path. */
async function getSegmentDirections(app) {
  const pathData = await app.lines('crawl').last().getAttribute('d');
  const vertices = [...pathData.matchAll(/(-?\d+) (-?\d+)/g)].map(([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
  return vertices
    .slice(1)
    .map(({ x, y }, index) => ({ x: Math.sign(x - vertices[index].x), y: Math.sign(y - vertices[index].y) }));
}

test.beforeEach(({ page, app }) => openMapWithPubs(page, app));

for (const { inputName, hasTouch } of INPUT_DEVICES) {
  test.describe(`${inputName} input`, () => {
    test.use({ hasTouch });

    test('check 10: dragging the third stop to first updates the order, total and route', async ({
      page,
      app,
    }) => {
      await addCrawlStops(page, app, [ROYAL, BILLS, CROWN]);
      await expect.poll(() => getSegmentDirections(app)).toEqual([EAST, NORTH]);
      await app.openTab('Crawl');
      await expectStops(page, [ROYAL, BILLS, CROWN]);
      await expect(page.getByTestId('crawl-total')).toHaveText('21.2 km');

      const handles = page.getByRole('button', { name: 'Drag to reorder' });
      const firstBox = await handles.first().boundingBox();
      const thirdBox = await handles.last().boundingBox();
      await dragElement(handles.last(), { deltaY: firstBox.y - thirdBox.y });
      await expectStops(page, [CROWN, ROYAL, BILLS]);
      await expect(page.getByTestId('crawl-total')).toHaveText('27.4 km');
      await app.tap('Show route');
      await expect.poll(() => getSegmentDirections(app)).toEqual([SOUTH_WEST, EAST]);

      // The new order is rendered before it is committed. `advance` resolves once the database is idle.
      await app.simulator.advance(0);
      await app.restart();
      await expect.poll(() => getSegmentDirections(app)).toEqual([SOUTH_WEST, EAST]);
      await app.openTab('Crawl');
      await expectStops(page, [CROWN, ROYAL, BILLS]);
    });
  });
}

test('the empty Crawl tab shows the walk-or-ride reminder', async ({ page, app }) => {
  await app.openTab('Crawl');
  await expect(page.getByText('No crawls yet')).toBeVisible();
  await expect(page.getByText('Walk or ride only')).toBeVisible();
});

test('with several crawls, Add to crawl adds the stop to the selected one', async ({ page, app }) => {
  await createCrawls(page, app, ['Friday', 'Saturday']);
  await app.openTab('Map');
  await openPointSheet(app, ROYAL);
  await app.tap('Add to crawl');
  await page.getByRole('button', { name: 'Friday' }).click();
  await closePointSheet(page);

  await app.openTab('Crawl');
  await expectStops(page, [ROYAL]);
  await app.tap('All crawls');
  await expect(page.getByTestId('crawl-row')).toContainText(['Saturday0 stops', 'Friday1 stop']);
});

test('a crawl name with special characters is stored and shown as plain text', async ({ page, app }) => {
  await createCrawls(page, app, ['Friday']);
  await page.getByTestId('crawl-row').click();
  await submitName(page, app, 'Rename crawl', SPECIAL_TEXT);

  await app.restart();
  await app.openTab('Crawl');
  await expect(page.getByRole('heading', { name: SPECIAL_TEXT })).toBeVisible();
});

test('deleting a crawl keeps the others', async ({ page, app }) => {
  const rows = page.getByTestId('crawl-row');
  await createCrawls(page, app, ['Friday', 'Saturday']);
  await rows.filter({ hasText: 'Saturday' }).click();
  await app.tap('Delete crawl');
  await app.tap('Delete');
  await expect(rows).toHaveText([/Friday/]);

  await app.restart();
  await app.openTab('Crawl');
  await expect(rows).toHaveText([/Friday/]);
});

test('removing one of two stops removes the route', async ({ page, app }) => {
  await addCrawlStops(page, app, [ROYAL, CROWN]);
  await expect(app.lines('crawl')).toHaveCount(1);
  await app.openTab('Crawl');
  await app.tap('Remove Crown Inn');
  await expectStops(page, [ROYAL]);
  await expect(app.lines('crawl')).toHaveCount(0);
});

test('a stop stays in the list and the total after a data update removes its point', async ({
  page,
  app,
}) => {
  await addCrawlStops(page, app, [ROYAL, CROWN]);
  await updateDataset(page, app, [ROYAL]);

  await app.restart();
  await app.openTab('Crawl');
  await expect(page.getByTestId('crawl-stop').last()).toContainText('no longer in database');
  await expect(page.getByTestId('crawl-total')).toHaveText('15.2 km');
  await expectNoSeriousViolations(page);
});
