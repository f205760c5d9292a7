import {compareMaps, groupBy} from './collections';

/** A withdrawal can overtake its submission, which is then never sent. */
const wasWithdrawnUndelivered = portalCase =>
  portalCase?.status === 'withdrawn' && portalCase.round === 0;

/** What residents submitted, by application id. `postalAddress` is unique to each form. */
const indexAcknowledgedSubmissions = ({partners, getCalls}) => {
  const drafts = new Map(
    getCalls('createDraft').map(({input, reply}) => [reply.id, input]),
  );
  const uploads = groupBy(getCalls('uploadAttachment'), ({input}) => input.id);
  const submissions = groupBy(
    getCalls('submitApplication', 'supplementApplication'),
    ({input}) => input.id,
  );
  return new Map(
    [...submissions]
      .filter(([id]) => !wasWithdrawnUndelivered(partners.portalCases.get(id)))
      .map(([id, calls]) => [
        id,
        {
          round: calls.length,
          idNumber: calls[0].idNumber,
          postalAddress: drafts.get(id).formData.postalAddress,
          fileIds: uploads
            .get(id)
            .map(({reply}) => reply.id)
            .sort(),
        },
      ]),
  );
};

const indexReceivedSubmissions = ({partners, history}) => {
  const messages = groupBy(
    history.portalSubmissions,
    ({applicationId, round}) => `${applicationId} ${round}`,
  );
  return new Map(
    [...partners.portalCases]
      .filter(([, {round}]) => round > 0)
      .map(([id, {round, fileIds: uploadedIds}]) => {
        const [{applicant, formData, fileIds}] = messages.get(`${id} ${round}`);
        return [
          id,
          {
            round,
            idNumber: applicant.idNumber,
            postalAddress: formData.postalAddress,
            fileIds: fileIds
              .filter(fileId => uploadedIds.includes(fileId))
              .sort(),
          },
        ];
      }),
  );
};

const mapStatuses = records =>
  new Map(Array.from(records, ([id, {status}]) => [id, status]));

const checkWithdrawals = ({partners, getCalls}) =>
  compareMaps({
    client: mapStatuses(
      getCalls('withdrawApplication').map(({reply}) => [reply.id, reply]),
    ),
    portal: mapStatuses(
      [...partners.portalCases].filter(
        ([, {status}]) => status === 'withdrawn',
      ),
    ),
  });

export const SUBMISSION_CHECKS = {
  'the portal has each acknowledged submission once, complete': snapshot =>
    compareMaps({
      client: indexAcknowledgedSubmissions(snapshot),
      portal: indexReceivedSubmissions(snapshot),
    }),
  'every application has the portal’s status': ({database, partners}) =>
    compareMaps({
      database: mapStatuses(database.applications),
      portal: mapStatuses(partners.portalCases),
    }),
  'exactly the acknowledged withdrawals took effect': checkWithdrawals,
};
