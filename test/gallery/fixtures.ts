import AxeBuilder from '@axe-core/playwright';
import {expect, test as base} from '../support/browser';

const ANIMATION_DURATION_MS = 300;

/** Adds `captureScreen(name)`, which saves a screenshot and runs axe on the visible screen. */
export const test = base.extend({
  captureScreen: async ({page}, provide, {project}) => {
    await provide(async name => {
      await page.evaluate(() => document.fonts.ready);
      // Dialog and press animations are JavaScript-driven, so no DOM event marks their end.
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({path: `screenshots/${project.name}/${name}.png`});
      const {violations} = await new AxeBuilder({page})
        .setLegacyMode()
        .exclude('iframe')
        .analyze();
      const summaries = violations.map(
        ({id, nodes}) => `${id}: ${nodes[0].html.slice(0, 200)}`,
      );
      expect.soft(summaries, name).toEqual([]);
    });
  },
});
