import {randomBytes} from 'node:crypto';
import sharp from 'sharp';
import {MAX_IMAGE_BYTES} from '../../domain/matters/images';
import {MINUTE} from '../../domain/time';
import {
  choosePhoto,
  createApplicant,
  FREE_MATTER_ID,
  PAID_MATTER_ID,
} from '../support/applications';
import {expect, test} from '../support/browser';

const openMyApplications = async app => {
  await app.tapRow('Apply and track online');
  await app.tapRow('My applications');
};

test('a guest finds a matter, signs in, applies with a large photo and survives a restart', async ({
  app,
  page,
  stack,
}) => {
  const applicant = await createApplicant(stack);
  const noise = {width: 3000, height: 2000, channels: 1};
  const largePhoto = await sharp(randomBytes(noise.width * noise.height), {
    raw: noise,
  })
    .jpeg({quality: 95})
    .toBuffer();
  expect(largePhoto.length).toBeGreaterThan(2 * MAX_IMAGE_BYTES);

  await app.openApp();
  await app.tapRow('Apply and track online');
  await app.expectText('Passport');
  await app.getField('Search by name or pinyin').fill('jzz');
  await expect(app.getText('Passport')).toBeHidden();
  await app.tapRow('Residence permit');
  await app.tapControl('Apply');
  await app.signIn(applicant.phone);

  await app.tapControl('Old Town', 'radio');
  await app.getField('Home address').fill('文澜路 18 号');
  await app.getField('Date you moved in').fill('2024年3月1日');
  await app.tapControl('Study', 'radio');
  await app.getField('School or college').fill('清河师范学院');
  await app.tapControl('At the counter', 'radio');
  await choosePhoto({app, page}, 'ID card', largePhoto);
  await expect(app.getControl('ID card, photo 1')).toBeVisible();
  await page.route('**/attachments', route => route.abort(), {times: 1});
  await choosePhoto({app, page}, 'Proof of address');
  await app.expectText('Not uploaded yet');

  // A number gets one sign-in code a minute.
  await stack.advanceClock(MINUTE);
  await app.openSignedIn(applicant);
  await app.tapRow('Draft, not submitted yet');
  await expect(app.getControl('Proof of address, photo 1')).toBeVisible();
  await app.tapControl('Review');
  await app.expectText('1 Mar 2024');
  await app.tapControl('Submit');
  await app.expectText('Progress');

  const {items} = await applicant.matters.listApplications({});
  expect(items).toMatchObject([
    {
      status: 'submitted',
      formData: {
        homeAddress: '文澜路 18 号',
        movedInOn: '2024-03-01',
        school: '清河师范学院',
      },
      attachments: [
        {materialName: 'ID card'},
        {materialName: 'Proof of address'},
      ],
    },
  ]);
});

test('acceptance check 3: submitting a saved draft lists it in My applications as submitted', async ({
  app,
  stack,
}) => {
  const applicant = await createApplicant(stack);
  await applicant.createCompleteDraft();
  await app.openSignedIn(applicant);
  await openMyApplications(app);

  await app.tapRow('Residence permit');
  await app.tapControl('Review');
  await app.tapControl('Submit');
  await app.expectText('Progress');
  await app.tapControl('Back');
  await openMyApplications(app);

  await expect(app.getControl(/Residence permit/)).toContainText('Submitted');
});

test('acceptance check 4: uploading a file and resubmitting sets submitted and adds a timeline entry', async ({
  app,
  page,
  stack,
}) => {
  const applicant = await createApplicant(stack);
  const id = await applicant.createApplication(
    'supplement_requested',
    FREE_MATTER_ID,
    {
      comments: 'Please add the signature page.',
      materialIds: ['proof-of-address'],
    },
  );
  await app.openSignedIn(applicant);
  await app.tapRow('The office needs more material');
  await app.expectText('Please add the signature page.');

  await app.tapControl('Supplement');
  await choosePhoto({app, page}, 'Proof of address');
  await expect(app.getControl('Proof of address, photo 2')).toBeVisible();
  await app.tapControl('Resubmit');

  await app.expectText('Resubmitted');
  expect(await applicant.getTimelineStatuses(id)).toEqual([
    'submitted',
    'supplement_requested',
    'submitted',
  ]);
});

test('a resident pays a fee, withdraws, is refunded and applies again without retyping', async ({
  app,
  stack,
}) => {
  const applicant = await createApplicant(stack);
  await applicant.createApplication('submitted', PAID_MATTER_ID);
  await app.openSignedIn(applicant);
  await app.tapRow('¥40.00 to pay');

  await app.tapControl('Pay ¥40.00');
  await app.payAtBank();
  await app.expectText('¥40.00 paid');
  await app.tapControl('Withdraw');
  await app.expectText('Your ¥40.00 will be refunded.');
  await app.tapControl('Withdraw');
  await app.expectText('¥40.00 has been refunded.');
  await app.tapControl('Apply again');
  await app.tapControl('Review');
  await app.tapControl('Submit');

  await expect(app.getControl('Pay ¥40.00')).toBeVisible();
});

test('Review scrolls to the first missing answer', async ({app, stack}) => {
  const applicant = await createApplicant(stack);
  await applicant.createCompleteDraft('public-rental-housing', {
    flatType: null,
  });
  await app.openSignedIn(applicant);
  await app.tapRow('Public rental housing');

  await app.tapControl('Review');

  await expect(app.getText('Please choose from the options.')).toBeInViewport();
});

test('an approval in the back-office panel shows the result in the app', async ({
  app,
  page,
  stack,
}) => {
  const applicant = await createApplicant(stack);
  const id = await applicant.createApplication();
  const {referenceNo} = await applicant.matters.getApplication({id});
  await page.setViewportSize({width: 1280, height: 900});
  await app.openSignedIn(applicant);

  const approveButton = page
    .getByRole('listitem')
    .filter({hasText: referenceNo})
    .getByRole('button', {name: 'Approve'});
  await approveButton.click();
  await expect(approveButton).toBeHidden();
  await openMyApplications(app);
  await app.tapRow('Approved');

  await app.expectText('How to collect');
});
