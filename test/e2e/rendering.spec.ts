import { expect, test } from './fixtures';

const createMovingFix = (index) => ({
  lat: -32.2 - index * 0.002,
  lon: 138.3,
  speedMs: 20 + index,
  courseDeg: 180,
});

/** Runs in the page. React gives a DOM element a new props object each time it renders that element. */
function readReactProps() {
  const propsByElement = new Map();
  for (const element of document.querySelectorAll('.phone *')) {
    const propsKey = Object.keys(element).find((key) => key.startsWith('__reactProps'));
    if (propsKey) propsByElement.set(element, element[propsKey]);
  }
  return propsByElement;
}

/** Returns the test id of the nearest ancestor of each element that `performAction` causes React to render. */
async function findRenderedTestIds(page, performAction) {
  const propsBefore = await page.evaluateHandle(readReactProps);
  await performAction();
  const propsAfter = await page.evaluateHandle(readReactProps);
  const testIds = await page.evaluate(
    ([before, after]) =>
      [...after]
        .filter(([element, props]) => before.get(element) !== props)
        .map(
          ([element]) => element.closest('[data-testid]')?.dataset.testid ?? element.outerHTML.slice(0, 120),
        ),
    [propsBefore, propsAfter],
  );
  return [...new Set(testIds)].sort();
}

test('a GPS fix renders only the components that show it', async ({ app, page, simulator }) => {
  await app.open({ settings: { alertOn: false } });
  for (const tabName of ['Saved', 'Tracks', 'Crawl', 'Weather', 'Settings', 'Map'])
    await app.openTab(tabName);
  await simulator.view({ ...createMovingFix(0), zoom: 10 });
  await simulator.fix(createMovingFix(0));
  await simulator.fix(createMovingFix(1));

  const renderedTestIds = await findRenderedTestIds(page, () => simulator.fix(createMovingFix(2)));

  expect(renderedTestIds).toEqual([
    'map',
    'map-canvas',
    'nearest-camp',
    'nearest-fuel',
    'nearest-pub',
    'speed',
    'speedometer',
  ]);
});
