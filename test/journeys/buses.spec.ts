import {expect, test} from '../support/browser';
import {openBusesAt} from '../support/previewLocation';

const SEARCH_LABEL = 'Search a line or stop';

test('acceptance check 10: with location denied, Buses shows the search box and favourites', async ({
  app,
  page,
}) => {
  await openBusesAt({app, page}, 'Denied');
  await app.getField(SEARCH_LABEL).fill('gulou');
  await app.tapRow(/Drum Tower.*Lines 28/);
  await app.tapControl('Add Drum Tower to favourites');
  await app.tapControl('Back');
  await app.tapControl('Clear');

  await app.expectText('Allow location to see nearby stops');
  await expect(app.getField(SEARCH_LABEL)).toBeVisible();
  await expect(app.getControl('Open settings')).toBeVisible();
  await expect(
    app.getControl('Remove Drum Tower from favourites'),
  ).toBeVisible();
  await app.expectText('To East Station');
});

test('a guest allows location, opens a stop from the map and follows its line', async ({
  app,
}) => {
  await app.openApp();
  await app.tapControl(/^Buses/);
  await app.tapControl('Find stops near me');
  await app.expectText('310 m · Lines 7, 28, N1');

  await app.tapControl('Library North on the map');
  await app.tapRow('To University Town');

  await app.expectText('Next buses at Library North');
  await app.expectText(/^Bus (approaching|at the stop)/);
  await app.tapControl('To Lakeside', 'radio');
  await app.tapRow('Pagoda Road');
  await expect(app.getControl('Pagoda Road', 'heading')).toBeVisible();
});

test('the back office moves the phone while Buses is open', async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 1280, height: 900});
  await app.openApp();
  await app.tapControl(/^Buses/);

  await app.tapControl('No fix');
  await app.expectText('We couldn’t find your position');
  await app.tapControl('Out of town');
  await app.expectText('No stops nearby');
  await app.tapControl('In town');
  await app.expectText('Library North');
  await app.tapControl('Denied');
  await app.expectText('Allow location to see nearby stops');
});
