import {runPayment} from './payment';

const DECISION_SEQUENCES = [
  [],
  ['accepted'],
  ['accepted', 'approved'],
  ['accepted', 'rejected'],
  ['rejected'],
  ['supplement_requested'],
  ['supplement_requested', 'accepted', 'approved'],
  ['accepted', 'supplement_requested', 'supplement_requested'],
];

const uploadPhoto = ({photo}, api, id, materialName) =>
  api.uploadAttachment({id, materialName}, {file: photo});

/** Does nothing if the request's notice has not arrived. */
const answerSupplementRequest = async (context, api, {id, matter}) => {
  await context.random.sleepUpTo(1000);
  const {status} = await api.getApplication({id});
  if (status !== 'supplement_requested') {
    return;
  }
  try {
    await uploadPhoto(context, api, id, matter.materials[0]);
    await api.supplementApplication({id});
  } catch (error) {
    // In `refuse` mode the portal rejects the application when a delayed earlier round arrives.
    if ((await api.getApplication({id})).status !== 'rejected') {
      throw error;
    }
  }
};

const decideApplication = async (context, api, application) => {
  const {random, partners} = context;
  for (const status of random.pick(DECISION_SEQUENCES)) {
    const portalCase = await partners.decideCase({
      applicationId: application.id,
      status,
      notices: random.pick([1, 1, 1, 2]),
    });
    if (portalCase?.status !== status) {
      return;
    }
    if (status === 'supplement_requested') {
      await answerSupplementRequest(context, api, application);
    }
  }
};

const withdrawApplication = async ({random}, api, {id}) => {
  await random.sleepUpTo(300);
  await api.withdrawApplication(
    {id},
    {expectedErrors: ['already_accepted', 'status_changed']},
  );
};

const withdrawWhileAccepting = (context, api, application) =>
  Promise.all([
    withdrawApplication(context, api, application),
    context.partners.decideCase({
      applicationId: application.id,
      status: 'accepted',
    }),
  ]);

const CONTINUATIONS = [
  [7, decideApplication],
  [2, withdrawApplication],
  [1, withdrawWhileAccepting],
];

/** Submits an application, then pays any fee while it is being decided or withdrawn. */
export const runApplication = async context => {
  const {random, residents, matters, scenarioIndex} = context;
  const resident = random.pick(residents);
  const api = resident.api.matters;
  const {matterId, answers} = random.pick(matters);
  const postalAddress = `文澜路 ${scenarioIndex} 号`;

  const {id, matter} = await api.createDraft({
    matterId,
    formData: {...answers, delivery: 'post', postalAddress},
  });
  await Promise.all(
    matter.materials.map(name => uploadPhoto(context, api, id, name)),
  );
  const application = await api.submitApplication({id});
  await Promise.all([
    random.pickWeighted(CONTINUATIONS)(context, api, application),
    matter.feeFen > 0 &&
      runPayment(context, resident, {purpose: 'matter_fee', refId: id}),
  ]);
};
