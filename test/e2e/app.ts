import { expect } from '@playwright/test';

/** The ways in which tests and the screen benchmark work the app in a page. */
export function appIn(page) {
  /** `window.simulator`, called from here. */
  const simulator = new Proxy(
    {},
    {
      get: (_, name) =>
        name === 'then'
          ? undefined
          : (...args) => page.evaluate(([call, values]) => window.simulator[call](...values), [name, args]),
    },
  );

  const app = {
    simulator,

    /**
     * Opens the app as on a fresh install. `device` and `controls` preset the simulator, and `settings` the
     * app's stored settings. None is applied again on a restart.
     */
    async install({ device, controls, settings } = {}) {
      await page.addInitScript(
        (preset) => {
          if (localStorage.getItem('simulator')) return;
          localStorage.setItem(
            'simulator',
            JSON.stringify({ device: preset.device, controls: preset.controls }),
          );
          if (preset.settings) localStorage.setItem('settings', JSON.stringify(preset.settings));
        },
        { device, controls, settings },
      );
      await page.goto('/');
    },

    /** Opens the app past its first run, on the map, with the points synced. */
    async open({ settings, ...simulation } = {}) {
      await app.install({ ...simulation, settings: { disclaimerAccepted: true, ...settings } });
      await app.hasPoints();
    },

    async restart() {
      await page.reload();
      await expect(page.getByTestId('light-gps')).toBeVisible();
    },

    async passFirstRun() {
      for (const label of ['I understand', 'Allow location', 'Allow alerts']) {
        await page.getByTestId('first-run-next').filter({ hasText: label }).click();
      }
    },

    hasPoints: () =>
      expect(page.getByTestId('nearest-fuel')).toHaveAccessibleName(/\d k?m/, { timeout: 60_000 }),
    openTab: (name) => page.getByRole('tab', { name, exact: true }).click(),
    tap: (name) => page.getByRole('button', { name, exact: true }).click(),

    async longPressMap(x = 200, y = 330) {
      await page.mouse.move(x, y);
      await page.mouse.down();
      await expect(page.getByRole('dialog', { name: 'New custom point' })).toBeVisible();
      await page.mouse.up();
    },

    /** What the app has asked of the phone: `opened`, `awake`, `backgroundTask` and so on. */
    device: () => page.evaluate(() => window.simulator.device.getState()),
    /** Markers, or those whose look starts with this, such as `tag_fuel`, `selected` or `cluster`. */
    markers: (look) => page.locator(look ? `[data-marker^="${look}"]` : '[data-marker]'),
    /** Lines whose key starts with this. */
    lines: (key) => page.locator(`[data-line^="${key}"]`),
  };
  return app;
}
