import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './fixtures';
import { emulateFontScale } from './tour/font-scale';
import { findLayoutViolations } from './tour/layout-violations';
import { TOUR_TIMEOUT_MS, visitEveryScreen } from './tour/tour';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];
const FONT_SCALES = [1, 2];
const HIDE_SIMULATOR_CSS = '.fold { display: none }';

test.describe.configure({ timeout: TOUR_TIMEOUT_MS });

for (const viewport of VIEWPORTS) {
  for (const fontScale of FONT_SCALES) {
    test(`every screen fits ${viewport.width}x${viewport.height} at font scale ${fontScale}`, async ({
      app,
      page,
    }, testInfo) => {
      await page.setViewportSize(viewport);
      if (fontScale !== 1) await page.addInitScript(emulateFontScale, fontScale);
      const violations = [];

      await visitEveryScreen({ app, page }, async (screenName) => {
        await page.screenshot({ path: testInfo.outputPath(`${screenName}.png`), style: HIDE_SIMULATOR_CSS });
        for (const violation of await page.evaluate(findLayoutViolations))
          violations.push(`${screenName}: ${violation}`);
      });

      expect(violations).toEqual([]);
    });
  }
}

test('no screen has a serious or critical axe violation', async ({ app, page }) => {
  const violations = [];

  await visitEveryScreen({ app, page }, async (screenName) => {
    // Legacy mode analyses in the page itself. The default opens a new page for each analysis.
    const results = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    for (const { id, impact, nodes } of results.violations) {
      if (impact === 'serious' || impact === 'critical')
        violations.push(...nodes.map(({ html }) => `${screenName}: ${id} in ${html}`));
    }
  });

  expect(violations).toEqual([]);
});
