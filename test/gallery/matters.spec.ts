import {SAMPLE_MATTERS} from '../../dev/matters/samples';
import {
  ID_CARD,
  PORTRAIT,
  PROOF_OF_ADDRESS,
} from '../../dev/matters/samples/common';
import {
  choosePhoto,
  createApplicant,
  FREE_MATTER_ID,
  PAID_MATTER_ID,
} from '../support/applications';
import {test} from './fixtures';

const getMatterName = ({language}, matterId) =>
  SAMPLE_MATTERS.find(({id}) => id === matterId).name[language];

const openCatalogue = app =>
  app.tapControl(new RegExp(`^${app.t('home.tiles.matters')}`));

test('browsing the catalogue', async ({app, page, stack, captureScreen}) => {
  const {t} = app;
  const searchField = app.getField(t('matters.catalogue.search'));
  await app.openSignedIn(await stack.createResident());
  await page.route('**/api/matters*', route => route.abort(), {times: 1});
  await openCatalogue(app);
  await app.expectText(t('common.unavailable'));
  await captureScreen('matters-catalogue-error');
  await app.tapControl(t('common.retry'));
  await app.expectText(getMatterName(app, FREE_MATTER_ID));
  await captureScreen('matters-catalogue');
  await app.tapRow(t('matters.list.title'));
  await app.expectText(t('matters.list.empty'));
  await captureScreen('matters-list-empty');
  await app.tapControl(t('matters.list.browse'));
  await searchField.fill('qqqq');
  await app.expectText(t('matters.catalogue.noMatch'));
  await captureScreen('matters-search-empty');
  await searchField.fill('huzhao');
  await app.tapRow(getMatterName(app, 'passport'));
  await captureScreen('matters-matter');
});

test('filling in a form', async ({app, page, stack, captureScreen}) => {
  const {t, language} = app;
  const portraitName = PORTRAIT.name[language];
  const applicant = await createApplicant(stack);
  await applicant.createApplication('approved');
  await applicant.matters.createDraft({
    matterId: 'passport',
    formData: {
      birthplace: '清河市',
      purposes: ['family'],
      departsOn: '20270230',
      contactName: '周建国',
      contactMobile: '13800000009',
      delivery: 'counter',
    },
  });
  await app.openSignedIn(applicant);
  await openCatalogue(app);
  await app.tapRow(getMatterName(app, 'passport'));
  await app.tapControl(t('matters.continueDraft'));
  await app.expectText(t('matters.applicant.help'));
  await captureScreen('matters-form');
  await app.tapControl(t('matters.form.review'));
  await captureScreen('matters-form-invalid');
  await page.locator('input[value="20270230"]').fill('');

  await app.tapRow(getMatterName(app, FREE_MATTER_ID));
  await app
    .getControl(
      t('matters.photos.numbered', {
        material: ID_CARD.name[language],
        number: 1,
      }),
    )
    .waitFor();
  await page
    .locator('img[src^="data:image/jpeg"]')
    .waitFor({state: 'attached'});
  await page.context().setOffline(true);
  await choosePhoto({app, page}, portraitName);
  await app
    .getText(t('matters.photos.waitingForConnection'))
    .scrollIntoViewIfNeeded();
  await captureScreen('matters-form-offline');
  await page.context().setOffline(false);
  await app.tapControl(
    t('matters.photos.numbered', {material: portraitName, number: 1}),
  );
  await captureScreen('matters-photo');
  await app.tapControl(t('common.close'));

  await app.tapControl(t('matters.form.review'));
  await app.expectText(t('matters.review.title'));
  await captureScreen('matters-review');
  await app.tapControl(t('matters.review.submit'));
  await app.expectText(t('matters.application.progress'));
  await captureScreen('matters-submitted');
  await app.tapControl(t('matters.application.withdraw'));
  await captureScreen('matters-withdraw');
});

test('tracking applications', async ({app, page, stack, captureScreen}) => {
  const {t, language} = app;
  const applicant = await createApplicant(stack);
  await applicant.createApplication('approved', 'senior-bus-pass');
  await applicant.createApplication('accepted', 'old-age-allowance');
  const rejectedId = await applicant.createApplication(
    'submitted',
    PAID_MATTER_ID,
  );
  await stack.completePayment(applicant, 'matter_fee', rejectedId);
  await applicant.decide(rejectedId, 'rejected', {
    comments: {
      en: 'The ID photo is more than 6 months old.',
      zh: '证件照拍摄时间已超过 6 个月。',
    }[language],
  });
  await applicant.decide(
    await applicant.createApplication('accepted'),
    'supplement_requested',
    {
      materialIds: [PROOF_OF_ADDRESS.id],
      comments: {
        en: 'The lease photo cuts off the signature page. Please add that page.',
        zh: '租赁合同缺少签字页，请补拍该页。',
      }[language],
    },
  );

  await app.openSignedIn(applicant);
  await openCatalogue(app);
  await app.tapRow(t('matters.list.title'));
  await app.expectText(getMatterName(app, PAID_MATTER_ID));
  await captureScreen('matters-list');
  for (const [status, matterId] of [
    ['approved', 'senior-bus-pass'],
    ['accepted', 'old-age-allowance'],
    ['rejected', PAID_MATTER_ID],
    ['supplement-requested', FREE_MATTER_ID],
  ]) {
    await app.tapRow(getMatterName(app, matterId));
    await app.expectText(t('matters.application.progress'));
    await captureScreen(`matters-${status}`);
    await app.tapControl(t('common.back'));
  }
  await app.tapRow(getMatterName(app, FREE_MATTER_ID));
  await app.tapControl(t('matters.application.supplement'));
  await choosePhoto({app, page}, PROOF_OF_ADDRESS.name[language]);
  await app.expectText(t('matters.photos.tapHelp'));
  await captureScreen('matters-supplement');
});
