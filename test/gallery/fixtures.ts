import AxeBuilder from '@axe-core/playwright';
import {expect, test as base} from '../support/browser';
import {findClippedTexts} from '../support/findClippedTexts';
import {ROUTE_SCREENSHOTS} from './routeScreenshots';

const ANIMATION_DURATION_MS = 300;

const findAxeViolations = async page => {
  // Evaluating axe's source costs more than the analysis, so it is injected once per page load.
  const isInjected = await page.evaluate(() => 'axe' in window);
  const axeSource = isInjected ? ';' : undefined;
  const {violations} = await new AxeBuilder({page, axeSource})
    .options({resultTypes: ['violations']})
    .setLegacyMode()
    .exclude('iframe')
    .analyze();
  return violations.map(
    ({id, nodes}) => `${id}: ${nodes[0].html.slice(0, 200)}`,
  );
};

/** Adds `captureScreen(name)`, which saves a screenshot and checks it for axe violations and clipped text. */
export const test = base.extend({
  captureScreen: async ({page}, provide, {project}) => {
    await provide(async name => {
      const routeName = Object.keys(ROUTE_SCREENSHOTS).find(
        key => ROUTE_SCREENSHOTS[key] === name,
      );
      if (routeName) {
        await expect(page.getByTestId(routeName).last()).toBeVisible();
      }
      await page.evaluate(() => document.fonts.ready);
      // Dialog and press animations are JavaScript-driven, so no DOM event marks their end.
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({path: `screenshots/${project.name}/${name}.png`});
      expect.soft(await findAxeViolations(page), `axe: ${name}`).toEqual([]);
      expect.soft(await findClippedTexts(page), `clipped: ${name}`).toEqual([]);
    });
  },
});
