import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Matter} from '../../../domain/matters/matterSchemas';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import Inline from '../../components/Inline';
import Row from '../../components/Row';
import {MATTER} from '../../routes/matters';
import {useRouter} from '../../routes/useRouter';
import {CATEGORY_ICONS} from './appearance';

const MatterRow = ({
  matter,
  showDepartment,
}: {
  matter: Matter;
  showDepartment: boolean;
}) => {
  const {t} = useTranslation();
  const router = useRouter();
  return (
    <Row
      icon={CATEGORY_ICONS[matter.category]}
      title={matter.name}
      caption={showDepartment ? matter.department : undefined}
      onPress={() => router.open(MATTER, {id: matter.id})}>
      <Inline>
        <AppText kind="caption">
          {t('matters.workingDays', {count: matter.limitDays})}
        </AppText>
        <Chip
          centered
          tone={matter.fullyOnline ? 'good' : 'warning'}
          label={t(
            matter.fullyOnline ? 'matters.fullyOnline' : 'matters.officeVisit',
          )}
        />
      </Inline>
    </Row>
  );
};

export default memo(MatterRow);
