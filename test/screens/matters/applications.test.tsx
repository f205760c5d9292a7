import {fireEventAsync, screen} from '@testing-library/react-native';
import {portalBackOffice} from '../../../dev/matters/backOffice';
import {renderApp, tapControl} from '../../support/renderApp';

const MATTER_ID = 'senior-bus-pass';

/** Opens My applications for a resident with one complete draft. `prepare` runs before the app signs in. */
const openMyApplications = async (prepare = async () => {}) => {
  const app = await renderApp();
  const resident = await app.createResident();
  const {matters} = resident.api;
  const {id} = await matters.createDraft({
    matterId: MATTER_ID,
    formData: {hadPassBefore: false, delivery: 'counter'},
  });
  await matters.uploadAttachment(
    {id, materialName: 'ID photo'},
    {file: {uri: 'file:///photo.jpg', type: 'image/jpeg'}},
  );
  const context = {
    ...app,
    submit: () => matters.submitApplication({id}),
    requestSupplement: materialIds =>
      app.callBackOffice(portalBackOffice.decideCase, {
        applicationId: id,
        status: 'supplement_requested',
        materialIds,
      }),
  };
  await prepare(context);
  await app.signInFromHome(resident.phone);
  await tapControl(/^Services/);
  await tapControl(/My applications/);
  return context;
};

test('a status filter with no matches offers to show all', async () => {
  await openMyApplications();
  await tapControl('Approved', 'radio');
  await tapControl('Show all');
  expect(await screen.findByText('Senior bus pass')).toBeOnTheScreen();
});

test('submitting a draft that another phone submitted opens the application', async () => {
  const {submit} = await openMyApplications();
  await tapControl(/Senior bus pass/);
  await tapControl('Review');
  await screen.findByText('Check and submit');
  await submit();

  await tapControl('Submit');

  expect(await screen.findByText('Progress')).toBeOnTheScreen();
});

test('a withdrawal that loses to an acceptance says so', async () => {
  const app = await openMyApplications(({submit}) => submit());
  await tapControl(/Senior bus pass/);
  await app.setFault('portal', 'refuse');

  await tapControl('Withdraw');
  const [confirmButton] = screen.getAllByRole('button', {name: 'Withdraw'});
  await fireEventAsync.press(confirmButton);

  expect(await screen.findByText(/already accepted/)).toBeOnTheScreen();
});

test('Resubmit names a requested material that has no new photo', async () => {
  await openMyApplications(({submit, requestSupplement}) =>
    submit().then(() => requestSupplement(['portrait'])),
  );
  await tapControl(/Senior bus pass/);
  await tapControl('Supplement');

  await tapControl('Resubmit');

  expect(
    await screen.findByText('ID photo · Add at least one photo.'),
  ).toBeOnTheScreen();
});

test('a request that names no material accepts a photo as other material', async () => {
  await openMyApplications(({submit, requestSupplement}) =>
    submit().then(() => requestSupplement([])),
  );
  await tapControl(/Senior bus pass/);
  await tapControl('Supplement');

  await tapControl('Take photo: Other material');
  await screen.findByLabelText('Other material, photo 1');
  await tapControl('Resubmit');

  expect(await screen.findByText('Resubmitted')).toBeOnTheScreen();
});
