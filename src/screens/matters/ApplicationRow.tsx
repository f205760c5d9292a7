import {useTranslation} from 'react-i18next';
import type {Application} from '../../../domain/matters/applicationSchemas';
import {formatMoney} from '../../../domain/money';
import Chip from '../../components/Chip';
import Inline from '../../components/Inline';
import Row from '../../components/Row';
import {useDateFormat} from '../../language/useLanguage';
import {APPLICATION, APPLICATION_FORM} from '../../routes/matters';
import {useRouter} from '../../routes/useRouter';
import type {DraftHeader} from '../../shared/redux/drafts';
import {CATEGORY_ICONS, STATUS_TONES} from './appearance';

/** A draft that exists only on this phone has just the `DraftHeader` fields. */
const ApplicationRow = ({
  application,
}: {
  application: DraftHeader & Partial<Application>;
}) => {
  const {id, matterId, status = 'draft', updatedAt, feeFen = 0} = application;
  const {t} = useTranslation();
  const formatDate = useDateFormat();
  const router = useRouter();
  return (
    <Row
      icon={CATEGORY_ICONS[application.category]}
      title={application.matterName}
      caption={
        updatedAt
          ? t('matters.list.updated', {date: formatDate(updatedAt, 'fullDate')})
          : t('matters.list.localDraft')
      }
      onPress={() =>
        status === 'draft'
          ? router.open(APPLICATION_FORM, {matterId, draftId: id})
          : router.open(APPLICATION, {id})
      }>
      <Inline>
        <Chip
          tone={STATUS_TONES[status]}
          label={t(`matters.status.${status}`)}
        />
        {application.feeStatus === 'unpaid' && (
          <Chip
            tone="warning"
            label={t('matters.application.feeDue', {
              amount: formatMoney(feeFen),
            })}
          />
        )}
      </Inline>
    </Row>
  );
};

export default ApplicationRow;
