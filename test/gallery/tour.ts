import AxeBuilder from '@axe-core/playwright';
import {expect, test} from '../support/browser';

/** A walk through an area's screens. `snap` saves a picture of each and checks it with axe. */
export const tour = test.extend({
  preferences: [{}, {option: true}],

  snap: async ({page, preferences}, provide, {project}) => {
    const saved = JSON.stringify({preferences: JSON.stringify(preferences)});
    await page.addInitScript(state => {
      localStorage['persist:linban'] ??= state;
    }, saved);

    await provide(async name => {
      await page.evaluate(() => document.fonts.ready);
      // Dialogs and presses fade by script, which no browser event reports.
      await page.waitForTimeout(300);
      await page.screenshot({path: `screenshots/${project.name}/${name}.png`});
      const {violations} = await new AxeBuilder({page})
        .setLegacyMode()
        .exclude('iframe')
        .analyze();
      const found = violations.map(
        ({id, nodes}) => `${id}: ${nodes[0].html.slice(0, 200)}`,
      );
      expect.soft(found, name).toEqual([]);
    });
  },
});
