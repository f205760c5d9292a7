import {fireEventAsync, screen} from '@testing-library/react-native';
import {generateIdNumber} from '../../../dev/samples/people';
import {DAY, MINUTE} from '../../../domain/time';
import {wrapApi} from '../../../src/network/api';
import {ApiError} from '../../../src/network/apiError';
import {
  advanceTimers,
  renderApp,
  tapControl,
  typeText,
} from '../../support/renderApp';

const MATERIAL = 'Recipient’s social security card';
const ADDRESS = '文澜路 18 号';
const ID_NUMBER = generateIdNumber('1944-05-20');

/** Opens the old-age allowance form. Setting `network.intercept` wraps each later `/applications` request. */
const openForm = async () => {
  const network = {intercept: undefined};
  const app = await renderApp({
    decorateApi: api =>
      wrapApi(
        api,
        (send, {path}) =>
          (input, options) =>
            network.intercept && path.startsWith('/applications')
              ? network.intercept(() => send(input, options), path)
              : send(input, options),
      ),
  });
  const resident = await app.createResident();
  await app.signInFromHome(resident.phone);
  await tapControl(/^Services/);
  await typeText('Search by name or pinyin', 'gljt');
  await tapControl(/Old-age allowance/);
  await tapControl('Apply');
  await screen.findByLabelText('Home address');

  return {
    ...app,
    resident,
    network,
    photoPicker: app.phone.devices.photoPicker,
    listApplications: async () =>
      (await resident.api.matters.listApplications({})).items,
    async restartAndReopenDraft() {
      await app.restartApp();
      // A number gets one sign-in code a minute.
      await app.advanceClock(MINUTE);
      await app.signInFromHome(resident.phone);
      await tapControl(/Old-age allowance/);
    },
  };
};

const failRequest = async () => {
  throw new ApiError(503, {code: 'unavailable', reason: ''});
};

const takePhoto = () => tapControl(`Take photo: ${MATERIAL}`);
const findUploadedPhoto = () =>
  screen.findByRole('button', {name: `${MATERIAL}, photo 1`});

const typeRelativeIdNumber = async (idNumber = ID_NUMBER) => {
  await tapControl('Yes', 'radio');
  await typeText('Relative’s ID number', idNumber);
};

describe('validation', () => {
  test('a wrong check digit is reported as soon as the ID number is complete', async () => {
    await openForm();
    await typeRelativeIdNumber(
      ID_NUMBER.replace(/.$/, digit => (digit === '1' ? '2' : '1')),
    );
    expect(await screen.findByText(/check digit/)).toBeOnTheScreen();
  });

  test('an error waits until the field loses focus, so pinyin can be composed', async () => {
    await openForm();
    await typeText('Home address', `${'路'.repeat(98)}hao lou`);
    expect(screen.queryByText(/at most 100/)).toBeNull();

    await fireEventAsync(screen.getByLabelText('Home address'), 'blur');

    expect(await screen.findByText(/at most 100/)).toBeOnTheScreen();
  });

  test('Review marks every missing answer and photo', async () => {
    await openForm();
    await tapControl('Review');
    expect(
      await screen.findAllByText('Please choose from the options.'),
    ).toHaveLength(2);
    expect(screen.getByText('Please fill this in.')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one photo.')).toBeOnTheScreen();
  });
});

describe('answers', () => {
  test('unsaved answers survive a restart', async () => {
    const app = await openForm();
    await typeText('Home address', ADDRESS);
    await app.restartAndReopenDraft();
    expect(await screen.findByLabelText('Home address')).toHaveDisplayValue(
      ADDRESS,
    );
  });

  test('an ID number is never written to the phone’s storage', async () => {
    const app = await openForm();
    await typeRelativeIdNumber();
    await typeText('Home address', `${ADDRESS} ${ID_NUMBER}`);
    await advanceTimers(1000);

    const storedText = [...app.phone.storedItems.values()].join();
    expect(storedText).toContain(ADDRESS);
    expect(storedText).not.toContain(ID_NUMBER.slice(0, 14));
  });

  test('an ID number survives a restart through the server', async () => {
    const app = await openForm();
    await typeRelativeIdNumber();
    await advanceTimers(5000);
    await app.restartAndReopenDraft();
    expect(
      await screen.findByLabelText('Relative’s ID number'),
    ).toHaveDisplayValue(ID_NUMBER);
  });

  test('leaving with an unsaved ID number asks first', async () => {
    const app = await openForm();
    app.network.intercept = failRequest;
    await typeRelativeIdNumber();
    await tapControl('Back');
    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });

  test('text typed during a save is kept as unsaved', async () => {
    const app = await openForm();
    let finishRequest;
    app.network.intercept = send =>
      new Promise(resolve => (finishRequest = () => resolve(send())));
    await tapControl('Save draft');
    await typeText('Home address', ADDRESS);

    app.network.intercept = undefined;
    finishRequest();
    await app.restartAndReopenDraft();

    expect(await screen.findByLabelText('Home address')).toHaveDisplayValue(
      ADDRESS,
    );
  });

  test('a save that fails in an outage succeeds on Retry', async () => {
    const app = await openForm();
    await typeText('Home address', ADDRESS);
    app.network.intercept = failRequest;
    await tapControl('Save draft');
    await screen.findByText('Service temporarily unavailable');

    app.network.intercept = undefined;
    await tapControl('Retry');

    await screen.findByText('Draft saved');
    expect(await app.listApplications()).toMatchObject([
      {formData: {homeAddress: ADDRESS}},
    ]);
  });

  test('deleting a draft removes it from the phone and the server', async () => {
    const app = await openForm();
    await tapControl('Save draft');
    await screen.findByText('Draft saved');
    await typeText('Home address', ADDRESS);

    await tapControl('Delete draft');
    await tapControl('Delete draft');

    expect(
      await screen.findByRole('button', {name: 'Apply'}),
    ).toBeOnTheScreen();
    expect(await app.listApplications()).toEqual([]);
  });
});

describe('photos', () => {
  test('after a 401, signing in returns to the answers and uploads the photo', async () => {
    const app = await openForm();
    await typeRelativeIdNumber();
    await app.advanceClock(8 * DAY);

    await takePhoto();
    await app.signIn(app.resident.phone);

    expect(await findUploadedPhoto()).toBeOnTheScreen();
    expect(screen.getByLabelText('Relative’s ID number')).toHaveDisplayValue(
      ID_NUMBER,
    );
  });

  test('a photo taken offline uploads on reconnecting', async () => {
    const app = await openForm();
    await app.phone.setOnline(false);
    await takePhoto();
    await screen.findByText(/will upload when you reconnect/);

    await app.phone.setOnline(true);

    expect(await findUploadedPhoto()).toBeOnTheScreen();
  });

  test('a photo whose upload failed uploads after a restart', async () => {
    const app = await openForm();
    app.network.intercept = failRequest;
    await takePhoto();
    await screen.findByText('Not uploaded yet');

    app.network.intercept = undefined;
    await app.restartAndReopenDraft();

    expect(await findUploadedPhoto()).toBeOnTheScreen();
  });

  test('retrying an upload whose reply was lost stores one photo', async () => {
    const app = await openForm();
    app.network.intercept = (send, path) =>
      path.endsWith('/attachments') ? send().then(failRequest) : send();
    await takePhoto();
    await screen.findByText('Not uploaded yet');

    app.network.intercept = undefined;
    await tapControl('Retry');

    await findUploadedPhoto();
    expect((await app.listApplications())[0].attachments).toHaveLength(1);
  });

  test('an uploaded photo can be removed', async () => {
    const app = await openForm();
    await takePhoto();
    await fireEventAsync.press(await findUploadedPhoto());

    await tapControl('Remove photo');
    await advanceTimers(100);

    expect((await app.listApplications())[0].attachments).toEqual([]);
    expect(screen.queryByLabelText(`${MATERIAL}, photo 1`)).toBeNull();
  });

  test('a photo’s file is deleted from the phone once it is uploaded', async () => {
    const app = await openForm();
    await takePhoto();
    await findUploadedPhoto();
    expect(app.photoPicker.storedPhotoIds.size).toBe(0);
  });

  test('another person signing in wipes the draft and its photos', async () => {
    const app = await openForm();
    app.network.intercept = failRequest;
    await typeText('Home address', ADDRESS);
    await takePhoto();
    await app.restartApp();
    expect(app.photoPicker.storedPhotoIds.size).toBe(1);

    await app.signInFromHome((await app.createResident()).phone);
    await advanceTimers(1000);

    expect(app.photoPicker.storedPhotoIds.size).toBe(0);
    expect([...app.phone.storedItems.values()].join()).not.toContain(ADDRESS);
  });

  test('a denied camera offers Settings', async () => {
    const app = await openForm();
    app.photoPicker.pickPhotos = async () => ({
      photoIds: [],
      failure: 'camera_denied',
    });
    await takePhoto();
    expect(
      await screen.findByRole('button', {name: 'Open Settings'}),
    ).toBeOnTheScreen();
  });
});
