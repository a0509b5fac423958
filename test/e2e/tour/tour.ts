import { expect } from '@playwright/test';
import { join } from 'node:path';

import { start as START } from '@/dev/sample/drives.json';

export const TOUR_TIMEOUT_MS = 600_000;

const PHOTO_PATH = join(__dirname, '../../../assets/styles/satellite.jpg');
/** The sample has a pub and a fuel stop at these coordinates. */
const ROADHOUSE_POSITION = { lat: -32.1138, lon: 138.2496 };
const LONG_NAME = 'Sunset lookout above the old Ghan railway, north of the pass';

/** Resolves when no dialog has moved or changed opacity for 5 consecutive frames. */
function waitForAnimations(page) {
  return page.evaluate(async () => {
    let previousSnapshot = null;
    for (let stableFrameCount = 0; stableFrameCount < 5;) {
      await new Promise(requestAnimationFrame);
      const animatedElements = document.querySelectorAll(
        '[style]:has([role=dialog], [data-testid=toast]), [data-testid=toast], [data-testid=modal-backdrop]',
      );
      const snapshot = [...animatedElements].map((element) => element.style.cssText).join();
      stableFrameCount = snapshot === previousSnapshot ? stableFrameCount + 1 : 0;
      previousSnapshot = snapshot;
    }
  });
}

async function visitFirstRun({ app, page, reportScreen }) {
  const grants = { location: 'blocked', background: 'blocked', notifications: 'blocked', precise: true };
  await app.install({ device: { connection: 'none', grants } });
  for (const label of ['I understand', 'Allow location', 'Allow alerts']) {
    await reportScreen(`first run, ${label}`, page.getByRole('button', { name: label }));
    await app.tap(label);
  }
}

async function visitEmptyStates({ app, page, reportScreen }) {
  await reportScreen(
    'map without location or data',
    page.getByText('Point data downloads on first connection'),
  );
  await page.getByTestId('search-open').click();
  await reportScreen('search without data', page.getByText('Search works offline after one download.'));
  await app.tap('Close');
  for (const [tabName, expectedText] of [
    ['Saved', 'Nothing saved yet'],
    ['Tracks', 'No tracks yet'],
    ['Crawl', 'No crawls yet'],
    ['Weather', 'Connect to fetch weather'],
    ['Settings', 'Alerts can’t work without your location.'],
  ]) {
    await app.openTab(tabName);
    await reportScreen(`${tabName}, empty`, page.getByText(expectedText));
  }
}

async function visitFirstSync({ app, page, reportScreen }) {
  await app.openTab('Map');
  await page.evaluate(() =>
    window.simulator.device.changeGrants({
      location: 'granted',
      background: 'granted',
      notifications: 'granted',
    }),
  );
  await app.simulator.fault('pois', 'fail');
  await app.simulator.network('cellular');
  await reportScreen('map after a failed sync', page.getByText('Point data is missing'));
  await app.simulator.fault('pois', 'none');
  await page.getByTestId('sync-notice').click();
  await app.hasPoints();
}

async function visitColocatedPoints({ app, page, reportScreen }) {
  await app.simulator.view({ ...ROADHOUSE_POSITION, zoom: 15 });
  await app.markers('cluster').click();
  await reportScreen('colocated points', page.getByTestId('stacked-place').first());
  await page.getByTestId('point-close').click();
}

async function visitMapDialogs({ app, page, reportScreen }) {
  await app.simulator.view({ ...START, zoom: 10 });
  await page.getByTestId('recentre').click();
  await reportScreen('map, parked', app.markers().first());
  await page.getByTestId('light-gps').click();
  await reportScreen('GPS light', page.getByText('Your position', { exact: true }));
  await app.tap('OK');
  await page.getByTestId('filter-open').click();
  await reportScreen('distance filter', page.getByRole('radio', { name: '100 km' }));
  await page.getByRole('radio', { name: '100 km' }).click();
}

async function visitMapStyles({ app, page, reportScreen }) {
  await page.getByTestId('style-open').click();
  await page.getByTestId('style-topo').click();
  await app.simulator.view({ ...START, zoom: 10 });
  await page.getByTestId('style-open').click();
  await reportScreen('style picker', page.getByTestId('style-topo').getByText('This view is saved'));
  await page.getByTestId('save-area').click();
  await reportScreen('save this area', page.getByTestId('save-area-start'));
  await app.tap('Cancel');
  await page.getByTestId('style-open').click();
  await page.getByTestId('saved-areas').click();
  await reportScreen('saved areas', page.getByTestId('shading-key'));
  await app.tap('Hide saved areas');
  await page.getByTestId('recentre').click();
}

async function visitPointSheets({ app, page, reportScreen }) {
  for (const group of ['fuel', 'pub', 'camp']) {
    await page.getByTestId(`nearest-${group}`).click();
    await reportScreen(`nearest ${group}`, page.getByTestId('point-distance'));
    await app.tap('Favourite');
    await app.tap('Add to crawl');
    await page.getByTestId('point-close').click();
  }
}

async function visitSearch({ page, reportScreen }) {
  await page.getByTestId('search-open').click();
  await reportScreen('search, no query', page.getByText('Find a place'));
  await page.getByTestId('search-input').fill('zzzq');
  await reportScreen('search, no match', page.getByText('No places match'));
  await page.getByTestId('search-input').fill('royal');
  await reportScreen('search results', page.getByTestId('search-result').first());
  await page.getByTestId('search-result').first().click();
  await reportScreen('reviews', page.getByTestId('review').first());
  await page.getByTestId('point-close').click();
}

async function visitPointEditor({ app, page, reportScreen }) {
  await app.longPressMap(20, 230);
  await app.tap('Save');
  await reportScreen('point editor, invalid', page.getByText('Enter a name.'));
  await page.getByRole('textbox', { name: 'Name' }).fill(LONG_NAME);
  await page.getByRole('textbox', { name: 'Note' }).fill('Gate on the left after the second grid.');
  const fileChooser = page.waitForEvent('filechooser');
  await app.tap('From library');
  await (await fileChooser).setFiles(PHOTO_PATH);
  await reportScreen('point editor, filled', page.getByRole('button', { name: 'Photo 1' }));
  await app.tap('Photo 1');
  await reportScreen('photo viewer', page.getByRole('button', { name: 'Remove photo' }));
  await page.getByRole('dialog', { name: 'Photo 1' }).getByRole('button', { name: 'Close' }).click();
  await app.tap('Cancel');
  await reportScreen('discard point', page.getByText('Discard this point?'));
  await app.tap('Keep editing');
  await app.tap('Save');
}

async function visitSavedLists({ app, page, reportScreen }) {
  await app.openTab('Saved');
  await reportScreen('favourites', page.getByTestId('saved-row').first());
  await page.getByRole('radio', { name: 'My points' }).click();
  await reportScreen('my points', page.getByTestId('saved-row').getByText(LONG_NAME));
  await app.openTab('Crawl');
  await reportScreen('crawl stops', page.getByTestId('crawl-total'));
  await app.tap('Rename crawl');
  await reportScreen('rename crawl', page.getByRole('textbox', { name: 'Name' }));
  await app.tap('Cancel');
  await app.tap('All crawls');
  await reportScreen('crawl list', page.getByTestId('crawl-row'));
}

async function visitSettingsAndWeather({ app, page, reportScreen }) {
  await app.openTab('Settings');
  await page.getByRole('radio', { name: '10 km' }).click();
  await reportScreen('settings', page.getByRole('switch', { name: 'Pub alert' }));
  await reportScreen('settings, tile cache', page.getByText('Kilometres'));
  await page.getByTestId('clear-cache').click();
  await reportScreen('clear cache', page.getByText('Clear the tile cache?'));
  await app.tap('Cancel');
  await app.openTab('Weather');
  await reportScreen('weather', page.getByText('Updated just now'));
  await app.simulator.network('none');
  await reportScreen('weather, cached', page.getByText('Saved weather from'));
}

async function visitOfflineDrive({ app, page, reportScreen }) {
  await app.openTab('Map');
  await app.simulator.battery(1, true);
  await page.getByTestId('record').click();
  for (const step of [1, 2, 3]) {
    const position = { lat: START.lat + step * 0.001, lon: START.lon + step * 0.0005 };
    await app.simulator.fix({ ...position, speedMs: 29, courseDeg: 25, accuracyM: 18 });
  }
  await reportScreen('pub alert', page.getByTestId('pub-alert'));
  await page.getByTestId('pub-alert').click();
  await reportScreen('point sheet, offline', page.getByText('Reviews need internet'));
  await page.getByTestId('point-close').click();
  await app.simulator.advance(15);
  await app.simulator.view({ ...START, zoom: 17 });
  await reportScreen('map with a lost fix and unsaved tiles', page.getByTestId('tile-hint'));
  await app.openTab('Tracks');
  await reportScreen('track recording', page.getByText('Waiting for a good GPS fix'));
  await app.tap('Stop recording');
  await reportScreen('track list', page.getByTestId('track'));
}

/** Goes from a fresh install through every screen and its main states, and awaits `onScreen(screenName)` at each. */
export async function visitEveryScreen({ app, page }, onScreen) {
  async function reportScreen(screenName, expectedElement) {
    await expect(expectedElement).toBeVisible();
    await waitForAnimations(page);
    await expectedElement.scrollIntoViewIfNeeded();
    await onScreen?.(screenName);
  }

  const context = { app, page, reportScreen };
  await visitFirstRun(context);
  await visitEmptyStates(context);
  await visitFirstSync(context);
  await visitColocatedPoints(context);
  await visitMapDialogs(context);
  await visitMapStyles(context);
  await visitPointSheets(context);
  await visitSearch(context);
  await visitPointEditor(context);
  await visitSavedLists(context);
  await visitSettingsAndWeather(context);
  await visitOfflineDrive(context);
}
