import {requireFound} from '../../domain/errors';
import {localizeText} from '../../domain/language';
import type {StatusChange} from '../../domain/matters/applicationSchemas';
import type {MatterDefinition} from '../../domain/matters/matterSchemas';
import {getDueDate, isFinal} from '../../domain/matters/timeline';
import {
  addDays,
  toRegionalDate,
  type Clock,
  type LocalDate,
} from '../../domain/time';
import type {AddBackOfficeRoute} from '../backOffice/endpoint';
import {portalBackOffice, type CaseSummary, type Decision} from './backOffice';
import {createSampleAnswers} from './sampleAnswers';
import {SAMPLE_MATTERS} from './samples';

export interface OfficeCase extends CaseSummary {
  changes: StatusChange[];
}

interface Submission {
  applicationId: string;
  matterId: string;
  referenceNo?: string;
  round: number;
  answeredSequence: number;
}

const REFUSAL_COMMENTS = {
  zh: '该事项暂停网上受理，请稍后重新申请。',
  en: 'Online applications for this service are paused. Please apply again later.',
};

const getSampleMatter = (matterId?: string) =>
  requireFound(SAMPLE_MATTERS.find(({id}) => id === matterId));

/** Skips weekends only. A real portal also knows the public holidays. */
const addWorkingDays = (startDate: LocalDate, dayCount: number): LocalDate => {
  let date = startDate;
  for (let remaining = dayCount; remaining > 0;) {
    date = addDays(date, 1);
    remaining -= [0, 6].includes(new Date(date).getUTCDay()) ? 0 : 1;
  }
  return date;
};

const createResult = ({name, officeAddress}: MatterDefinition) => ({
  title: {
    zh: `${name.zh}已办结`,
    en: `${localizeText(name, 'en')}: your papers are ready`,
  },
  collection: {
    zh: `请于工作日 9:00–17:00 携带身份证到${officeAddress.zh}领取。选择邮寄的，3 个工作日内寄出。`,
    en: `Bring your ID card to ${localizeText(officeAddress, 'en')}, on a weekday from 09:00 to 17:00. If you chose post, they are sent within 3 working days.`,
  },
});

/** The portal's case handling, shared by the fake portal server and the in-memory Api. */
export const createOffice = (
  {clock, addRoute}: {clock: Clock; addRoute: AddBackOfficeRoute},
  cases = new Map<string, OfficeCase>(),
) => {
  const getToday = () => toRegionalDate(clock.now());

  const getCase = (applicationId: string): OfficeCase =>
    cases.get(applicationId) ?? {
      applicationId,
      status: 'draft',
      round: 0,
      fileIds: [],
      paidFen: 0,
      changes: [],
    };

  const updateCase = (applicationId: string, update: Partial<OfficeCase>) => {
    cases.set(applicationId, {...getCase(applicationId), ...update});
  };

  const appendChange = (
    applicationId: string,
    change: Omit<StatusChange, 'sequence' | 'at'>,
  ) => {
    const {status, changes} = getCase(applicationId);
    if (!isFinal(status)) {
      updateCase(applicationId, {
        status: change.status,
        changes: [
          ...changes,
          {
            ...change,
            dueDate: change.dueDate ?? getDueDate(changes),
            sequence: changes.length + 1,
            at: clock.now().toISOString(),
          },
        ],
      });
    }
  };

  const decideCase = ({
    applicationId,
    status,
    comments,
    materialIds,
  }: Omit<Decision, 'notices'>) => {
    const officeCase = getCase(applicationId);
    const isRepeatedAcceptance =
      status === 'accepted' && officeCase.status === status;
    if (!isFinal(officeCase.status) && !isRepeatedAcceptance) {
      const matter = getSampleMatter(officeCase.matterId);
      appendChange(applicationId, {
        status,
        comments: comments ? {zh: comments} : undefined,
        ...(status === 'accepted' && {
          dueDate: addWorkingDays(getToday(), matter.limitDays),
        }),
        ...(status === 'approved' && {result: createResult(matter)}),
        ...(status === 'supplement_requested' && {
          requestedMaterials: matter.materials.filter(({id}) =>
            materialIds.includes(id),
          ),
        }),
      });
    }
    return getCase(applicationId);
  };

  addRoute(portalBackOffice.getSampleAnswers, ({matterId}) =>
    createSampleAnswers(getSampleMatter(matterId), getToday()),
  );
  addRoute(portalBackOffice.listCases, () => ({
    items: [...cases.values()].slice(-100).reverse(),
  }));

  return {
    getCase,
    updateCase,
    decideCase,

    /** With `shouldReject` the office rejects the application on arrival. */
    receiveSubmission(
      {
        applicationId,
        matterId,
        referenceNo,
        round,
        answeredSequence,
      }: Submission,
      shouldReject: boolean,
    ) {
      const officeCase = getCase(applicationId);
      if (round > officeCase.round) {
        const isCurrent = answeredSequence === officeCase.changes.length;
        updateCase(applicationId, {
          matterId,
          referenceNo,
          round,
          status: isCurrent ? 'submitted' : officeCase.status,
        });
        if (shouldReject) {
          appendChange(applicationId, {
            status: 'rejected',
            comments: REFUSAL_COMMENTS,
          });
        }
      }
      return getCase(applicationId);
    },

    /** With `shouldReject` an acceptance wins the race against the withdrawal. */
    withdrawCase(applicationId: string, shouldReject: boolean) {
      if (shouldReject) {
        decideCase({applicationId, status: 'accepted', materialIds: []});
      }
      if (!getDueDate(getCase(applicationId).changes)) {
        appendChange(applicationId, {status: 'withdrawn'});
      }
      return getCase(applicationId);
    },
  };
};
