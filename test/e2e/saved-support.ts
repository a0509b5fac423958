import { AxeBuilder } from '@axe-core/playwright';

import { expect } from './fixtures';

const USER_POSITION = { lat: -32, lon: 138 };

/** Contains quotes, SQL wildcards, markup, a macron and an emoji. */
export const SPECIAL_TEXT = `Bill's "100%" _Ōmakau_ <b>Bar</b> 🍺`;

function createPub(name, lat, lon) {
  return { id: name, name, lat, lon, category: 'pub', tag: 'PUB', sourceUpdated: '2026-05-01' };
}

/** These are 6.5, 8.8 and 15 km from `USER_POSITION`. */
export const ROYAL = createPub('Royal Hotel', -31.96, 137.95);
export const BILLS = createPub(SPECIAL_TEXT, -31.96, 138.08);
export const CROWN = createPub('Crown Inn', -31.88, 138.08);

export const INPUT_DEVICES = [
  { inputName: 'touch', hasTouch: true },
  { inputName: 'mouse', hasTouch: false },
];

function serveDataset(page, version, pois) {
  return page.route('**/pois', (route) => route.fulfill({ json: { version, poiCount: pois.length, pois } }));
}

/** Opens the map with dataset version 1, which contains `ROYAL`, `BILLS` and `CROWN`. */
export async function openMapWithPubs(page, app) {
  await serveDataset(page, 1, [ROYAL, BILLS, CROWN]);
  await app.install({ settings: { disclaimerAccepted: true }, controls: { position: USER_POSITION } });
  await app.markers('tag_pub').nth(2).waitFor({ timeout: 60_000 });
}

/** Syncs dataset version 2, which contains only `pois`, from the Settings screen. */
export async function updateDataset(page, app, pois) {
  await serveDataset(page, 2, pois);
  await app.openTab('Settings');
  await app.tap('Update data now');
  await expect(page.getByText('Version 2')).toBeVisible();
}

/** Centres the map on `pub`, so that no control covers its marker, and taps the marker. */
export async function openPointSheet(app, pub) {
  await app.simulator.view({ lat: pub.lat, lon: pub.lon, zoom: 10 });
  await app.tap(`${pub.name}, Pub`);
}

export function closePointSheet(page) {
  return page.getByTestId('point-close').click();
}

export async function addFavourites(page, app, pubs) {
  for (const pub of pubs) {
    await openPointSheet(app, pub);
    await app.tap('Favourite');
    await expect(page.getByRole('button', { name: 'Favourited' })).toBeVisible();
    await closePointSheet(page);
  }
}

export async function addCrawlStops(page, app, pubs) {
  for (const [index, pub] of pubs.entries()) {
    await openPointSheet(app, pub);
    await app.tap('Add to crawl');
    await expect(page.getByText(`as stop ${index + 1}`)).toBeVisible();
    await closePointSheet(page);
  }
}

/** Playwright's touchscreen can only tap, so a touch drag is sent through the DevTools protocol. */
async function createTouchPointer(page, start) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    down: () => dispatchTouch('touchStart', [start]),
    move: (x, y) => dispatchTouch('touchMove', [{ x, y }]),
    up: () => dispatchTouch('touchEnd', []),
  };
}

const DRAG_STEP_COUNT = 20;

/** Drags from the centre of `locator`, one step per frame: by touch if the page has a touchscreen, else by mouse. */
export async function dragElement(locator, { deltaX = 0, deltaY = 0 }) {
  const page = locator.page();
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  const start = { x: x + width / 2, y: y + height / 2 };
  const hasTouch = await page.evaluate(() => navigator.maxTouchPoints > 0);
  const pointer = hasTouch ? await createTouchPointer(page, start) : page.mouse;

  await pointer.down();
  for (let step = 0; step <= DRAG_STEP_COUNT; step++) {
    const progress = step / DRAG_STEP_COUNT;
    await pointer.move(start.x + deltaX * progress, start.y + deltaY * progress);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await pointer.up();
}

/** Runs axe on the active screen. Inactive tabs are `aria-hidden` and excluded. */
export async function expectNoSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).exclude('[aria-hidden=true]').analyze();
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);
}
