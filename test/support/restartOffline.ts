/** Simulates an offline cold start: the app's bundle loads, as an installed one would, but the API is unreachable. */
export const restartOffline = async page => {
  await page.route('**/api/**', route => route.abort());
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', {value: false}),
  );
  await page.context().setOffline(false);
  await page.reload();
};
