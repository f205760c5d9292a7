import {
  LOCATION_PRESETS,
  PREVIEW_LOCATION_KEY,
} from '../../dev/buses/previewLocation';

/** Restarts the app with the simulated phone at a back-office location preset, and opens Buses. */
export const openBusesAt = async ({app, page}, preset, overrides = {}) => {
  // Init scripts have no defined order, so the value is written into a loaded page.
  if (page.url() === 'about:blank') {
    await app.openApp();
  }
  await page.evaluate(
    ([key, location]) => sessionStorage.setItem(key, location),
    [
      PREVIEW_LOCATION_KEY,
      JSON.stringify({...LOCATION_PRESETS[preset], ...overrides}),
    ],
  );
  await app.openApp();
  await app.tapControl(new RegExp(`^${app.t('home.tiles.buses')}`));
};
