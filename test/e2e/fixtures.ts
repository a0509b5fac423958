import { test as base, expect } from '@playwright/test';

import { appIn } from './app';

export { expect };

/** Each test gets a fresh install, and fails on any error that the page throws or logs. */
export const test = base.extend({
  app: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await provide({ ...appIn(page), errors });
    expect(errors).toEqual([]);
  },
  simulator: ({ app }, provide) => provide(app.simulator),
});
