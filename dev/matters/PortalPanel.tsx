import {useState} from 'react';
import {OPEN_STATUSES} from '../../domain/matters/timeline';
import {formatMoney} from '../../domain/money';
import {joinCaption} from '../../src/shared/utils/joinCaption';
import {
  useBackOfficeMutation,
  useBackOfficeQuery,
} from '../preview/backOfficeHooks';
import {decisionStatus, portalBackOffice, type CaseSummary} from './backOffice';
import {SAMPLE_MATTERS} from './samples';

const DECISION_LABELS = {
  accepted: 'Accept',
  supplement_requested: 'Ask for more',
  approved: 'Approve',
  rejected: 'Reject',
};

const CaseItem = ({officeCase}: {officeCase: CaseSummary}) => {
  const {applicationId, referenceNo, status, fileIds, paidFen} = officeCase;
  const matter = SAMPLE_MATTERS.find(({id}) => id === officeCase.matterId);
  const decideCase = useBackOfficeMutation(portalBackOffice.decideCase);
  const [comments, setComments] = useState('');
  const [materialId, setMaterialId] = useState('');
  return (
    <li>
      <b>{matter?.name.en}</b> {referenceNo}
      <small>
        {joinCaption(
          status.replace('_', ' '),
          `${fileIds.length} files`,
          paidFen > 0 && `${formatMoney(paidFen)} paid`,
        )}
      </small>
      <div className="controls">
        <input
          aria-label="Office comments"
          placeholder="Comments"
          value={comments}
          onChange={event => setComments(event.target.value)}
        />
        <select
          aria-label="Material to ask for"
          value={materialId}
          onChange={event => setMaterialId(event.target.value)}>
          <option value="">Any material</option>
          {matter?.materials.map(({id, name}) => (
            <option key={id} value={id}>
              {name.en}
            </option>
          ))}
        </select>
      </div>
      <div className="controls">
        {decisionStatus.options.map(decision => (
          <button
            key={decision}
            disabled={decision === status}
            onClick={() => {
              decideCase({
                applicationId,
                status: decision,
                comments,
                materialIds: [materialId],
              });
              setComments('');
            }}>
            {DECISION_LABELS[decision]}
          </button>
        ))}
      </div>
    </li>
  );
};

const PortalPanel = () => {
  const cases = useBackOfficeQuery(portalBackOffice.listCases, {})?.items ?? [];
  const openCases = cases.filter(({status}) => OPEN_STATUSES.includes(status));
  return (
    <section>
      <h2>Government portal</h2>
      {openCases.length === 0 && (
        <small>No application is waiting for a decision.</small>
      )}
      <ul>
        {openCases.map(officeCase => (
          <CaseItem key={officeCase.applicationId} officeCase={officeCase} />
        ))}
      </ul>
    </section>
  );
};

export default PortalPanel;
