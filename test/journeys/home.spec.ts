import jsQR from 'jsqr';
import sharp from 'sharp';
import {expect, test} from '../support/browser';
import {findClippedTexts} from '../support/findClippedTexts';

const SEARCH_LABEL = 'Search services, doctors, bus lines';
const ELDER_MODE = {persistedState: {preferences: {elder: true}}};

const decodeQrCode = async png => {
  const {data, info} = await sharp(png)
    .ensureAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  // Many hardware scanners cannot read a light-on-dark code.
  return jsQR(new Uint8ClampedArray(data), info.width, info.height, {
    inversionAttempts: 'dontInvert',
  })?.data;
};

const openHomeWithBooking = async (app, stack) => {
  const resident = await stack.createResident();
  const appointment = await stack.createPaidBooking(
    resident,
    await stack.createSlot(),
  );
  await app.openSignedIn(resident);
  return appointment;
};

for (const [mode, options] of Object.entries({
  standard: {},
  elder: ELDER_MODE,
})) {
  test.describe(`${mode} mode`, () => {
    test.use(options);

    test('a screenshot decodes to the check-in code in the light and dark themes', async ({
      app,
      page,
      stack,
    }) => {
      const {checkInCode} = await openHomeWithBooking(app, stack);
      await app.tapRow('General Practice');
      await page
        .getByRole('img', {name: 'Check-in QR code'})
        .scrollIntoViewIfNeeded();

      const pageColors = {light: 'rgb(233, 240, 244)', dark: 'rgb(16, 23, 27)'};
      for (const [colorScheme, pageColor] of Object.entries(pageColors)) {
        await page.emulateMedia({colorScheme});
        await expect(page.getByRole('main')).toHaveCSS(
          'background-color',
          pageColor,
        );

        expect(await decodeQrCode(await page.screenshot())).toBe(checkInCode);
      }
    });
  });
}

test.describe('elder Home', () => {
  test.use(ELDER_MODE);

  test('every button is at least 60 by 60', async ({app, page, stack}) => {
    await openHomeWithBooking(app, stack);
    await app.expectText('General Practice');

    const sideLengths = await page
      .getByRole('button')
      .evaluateAll(buttons =>
        buttons.flatMap(button => [button.offsetWidth, button.offsetHeight]),
      );

    expect(Math.min(...sideLengths)).toBe(60);
  });
});

test('search opens a matter, a hospital, a doctor and a bus line', async ({
  app,
  page,
  stack,
}) => {
  const resident = await stack.createResident();
  await app.openSignedIn(resident);
  await app.tapControl(SEARCH_LABEL, 'link');

  const queries = {
    matter: 'jzz',
    hospital: '第一人民',
    doctor: 'zhou',
    busLine: '28',
  };
  for (const [kind, query] of Object.entries(queries)) {
    const {items} = await resident.api.home.search({q: query});
    const {title} = items.find(hit => hit.kind === kind);

    await app.getField(SEARCH_LABEL).fill(query);
    await app.tapRow(title);

    await expect(page.getByRole('heading', {name: 'Search'})).toBeHidden();
    await app.expectText(title);
    await app.tapControl('Back');
  }
});

test('a guest finds a hospital only after signing in', async ({app, stack}) => {
  const {phone} = await stack.createResident();
  await app.openApp();
  await app.tapControl(SEARCH_LABEL, 'link');
  await app.getField(SEARCH_LABEL).fill('Children’s Hospital');
  await app.expectText('Nothing found');

  await app.tapRow('Sign in to search those too');
  await app.signIn(phone);

  await expect(app.getControl('Hospitals', 'heading')).toBeVisible();
});

test('the bell opens the inbox, and a notification opens its appointment', async ({
  app,
  page,
  stack,
}) => {
  await openHomeWithBooking(app, stack);

  await app.tapControl('Notifications, 1 unread');
  await app.tapRow('Appointment booked');

  await expect(page.getByRole('img', {name: 'Check-in QR code'})).toBeVisible();
});

test.describe('at 320 by 568 with 200% text', () => {
  test.use({
    viewport: {width: 320, height: 568},
    persistedState: {preferences: {textScale: 2}},
  });

  test('no text on Home is clipped in either mode', async ({
    app,
    page,
    stack,
  }) => {
    await openHomeWithBooking(app, stack);
    await app.expectText('General Practice');
    expect(await findClippedTexts(page)).toEqual([]);

    await app.tapControl('Elder mode');

    await app.expectText('Standard mode');
    expect(await findClippedTexts(page)).toEqual([]);
  });
});
