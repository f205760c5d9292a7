import {generateIdNumber, generatePhone} from '../../dev/samples/people';
import {generateEmailAddress} from '../support/accountSteps';
import {expect, test} from '../support/browser';
import {openSlotPicker} from '../support/hospitalScreens';

/** Collects every value that the app writes, so that one which is overwritten later still counts. */
const recordStorageWrites = async page => {
  const writes = [];
  await page.exposeFunction('recordStorageWrite', text => writes.push(text));
  await page.addInitScript(() => {
    const {setItem} = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      window.recordStorageWrite(`${key}=${value}`);
      setItem.call(this, key, value);
    };
  });
  return writes;
};

const returnHome = async app => {
  await expect(async () => {
    if (await app.getControl('Back').isVisible()) {
      await app.getControl('Back').click({timeout: 1000});
    }
    expect(await app.getText('Book a doctor').isVisible()).toBe(true);
  }).toPass({intervals: [50], timeout: 15_000});
};

const verifyIdentity = async (app, idNumber) => {
  await app.tapRow('Identity not verified');
  await app.getField('Full name').fill('Chen Jing');
  await app.getField('ID number').fill(idNumber);
  await app.tapControl(/I agree to a face check/, 'checkbox');
  await app.tapControl('Start face check');
  await app.webView.getByRole('button', {name: 'Face matches'}).click();
  await app.tapControl('Continue');
};

const bookForPatient = async (app, idNumber) => {
  await app.tapRow('Book a doctor');
  await openSlotPicker(app, 'Cardiology');
  await app.tapControl(/left$/, 'radio');
  await app.tapControl(/^Book .*¥/);
  await app.tapControl('Agree and continue');
  await app.tapRow('Add a patient');
  await app.getField('Full name').fill('Chen Guifang');
  await app.getField('ID number').fill(idNumber);
  await app.tapControl('Save');
  await expect(app.getControl(/Chen Guifang/, 'radio')).toBeChecked();
  await app.tapControl(/^Confirm and pay/);
  await app.payAtBank();
  await app.expectText('Show this at check-in');
};

const readRecords = async app => {
  await app.tapRow('My Records');
  await app.tapRow('Provident fund');
  await app.expectText('By employer');
};

const topUpMobile = async app => {
  await app.tapRow('Pay Bills');
  await app.tapRow('Mobile top-up');
  await app.getField('Number to top up').fill(generatePhone());
  await app.tapControl('Check number');
  await app.tapControl('¥50.00', 'radio');
  await app.tapControl('Pay ¥50.00');
  await app.payAtBank();
  await app.expectText('Receipt number');
};

const saveFavouriteStop = async app => {
  await app.tapControl(/^Buses/);
  await app.getField('Search a line or stop').fill('gulou');
  await app.tapRow(/Drum Tower.*Lines 28/);
  await app.tapControl('Add Drum Tower to favourites');
};

const confirmEmail = async (app, stack) => {
  const address = generateEmailAddress();
  await app.tapControl('Profile');
  await app.tapRow('Email receipts');
  await app.tapControl('Add an email address');
  await app.getField('Email address').fill(address);
  await app.tapControl('Send code');
  await app.expectText('Code sent.');
  const code = await stack.getLatestCode(address);
  await app.getField('6-digit code').fill(code);
  await app.tapControl('Confirm');
  await app.expectText('Receipts are emailed to you');
  return code;
};

const fillInApplication = async (app, idNumber) => {
  await app.tapRow('Apply and track online');
  await app.getField('Search by name or pinyin').fill('Primary school');
  await app.tapRow('Primary school enrolment');
  await app.tapControl('Apply');
  await app.getField('Child’s ID number').fill(idNumber);
  await app.getField('Home address').fill(`Wenlan Road, care of ${idNumber}`);
};

test('after a journey through every area, no ID number, one-time code or token was stored on the phone', async ({
  app,
  page,
  stack,
}) => {
  const writes = await recordStorageWrites(page);
  const phone = generatePhone();
  const signInResponse = page.waitForResponse('**/auth/verify');
  await app.openSignedIn({phone});
  const secrets = {
    token: (await (await signInResponse).json()).token,
    signInCode: await stack.getLatestCode(phone),
    residentIdNumber: generateIdNumber(),
    patientIdNumber: generateIdNumber('1948-09-02'),
    formIdNumber: generateIdNumber('2020-05-01'),
  };

  for (const runStep of [
    () => verifyIdentity(app, secrets.residentIdNumber),
    () => bookForPatient(app, secrets.patientIdNumber),
    () => readRecords(app),
    () => topUpMobile(app),
    () => saveFavouriteStop(app),
  ]) {
    await runStep();
    await returnHome(app);
  }
  secrets.emailCode = await confirmEmail(app, stack);
  await returnHome(app);
  await fillInApplication(app, secrets.formIdNumber);

  for (const expectedText of ['Wenlan Road', 'Chen Guifang', 'balanceFen']) {
    await expect.poll(() => writes.join().includes(expectedText)).toBe(true);
  }
  const finalState = await page.context().storageState({indexedDB: true});
  // A cached amount can equal a six-digit code by chance.
  const storedText = [...writes, JSON.stringify(finalState)]
    .join()
    .replace(/Fen\\*":-?\d+/g, '');
  const storedSecrets = Object.entries(secrets).filter(([, secret]) =>
    new RegExp(`(?<![\\da-f])${secret}(?![\\da-f])`).test(storedText),
  );
  expect(storedSecrets).toEqual([]);
});
