import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Matter} from '../../../domain/matters/matterSchemas';
import {formatMoney} from '../../../domain/money';
import AppText from '../../components/AppText';
import BadgeCard from '../../components/BadgeCard';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import IconBullet from '../../components/IconBullet';
import Inset from '../../components/Inset';
import LabeledValue from '../../components/LabeledValue';
import QueryPage from '../../components/QueryPage';
import {getVisibleData} from '../../components/queryStates';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import {useMatter} from '../../network/matters';
import {APPLICATION_FORM, type MATTER} from '../../routes/matters';
import type {ScreenProps} from '../../routes/route';
import {useRouter} from '../../routes/useRouter';
import {CATEGORY_ICONS} from './appearance';
import OfficeVisitBanner from './OfficeVisitBanner';
import {useDrafts} from './useDrafts';

const MatterDetails = ({matter}: {matter: Matter}) => {
  const {t} = useTranslation();
  return (
    <>
      <BadgeCard icon={CATEGORY_ICONS[matter.category]}>
        {matter.fullyOnline && (
          <Chip centered tone="good" label={t('matters.fullyOnline')} />
        )}
        <View>
          <AppText kind="heading" align="center">
            {matter.name}
          </AppText>
          <AppText kind="caption" align="center">
            {matter.department}
          </AppText>
        </View>
        <AppText align="center">{matter.summary}</AppText>
        <OfficeVisitBanner matter={matter} />
        <Inset accessible>
          <AppText kind="title" align="center">
            {t('matters.workingDays', {count: matter.limitDays})}
          </AppText>
          <AppText kind="caption" align="center">
            {t('matters.matter.limit')}
          </AppText>
        </Inset>
        <LabeledValue
          label={t('matters.fee')}
          value={
            matter.feeFen > 0 ? formatMoney(matter.feeFen) : t('common.free')
          }
        />
      </BadgeCard>
      {matter.requirements.length > 0 && (
        <>
          <SectionTitle title={t('matters.matter.requirements')} />
          <Card>
            {matter.requirements.map(requirement => (
              <IconBullet
                key={requirement}
                icon="check-circle-outline"
                text={requirement}
              />
            ))}
          </Card>
        </>
      )}
      {matter.materialDetails.length > 0 && (
        <>
          <SectionTitle title={t('matters.materials')} />
          <Rows>
            {matter.materialDetails.map(({id, name, hint}) => (
              <Row key={id} icon="camera-outline" title={name} caption={hint} />
            ))}
          </Rows>
        </>
      )}
    </>
  );
};

const MatterScreen = ({route}: ScreenProps<typeof MATTER>) => {
  const {id: matterId} = route.params;
  const {t} = useTranslation();
  const router = useRouter();
  const query = useMatter(matterId);
  const hasDraft = useDrafts().drafts.some(
    draft => draft.matterId === matterId,
  );
  return (
    <Screen
      title={t('matters.matter.title')}
      footer={
        getVisibleData(query) && (
          <ButtonRow>
            {hasDraft && (
              <Button
                kind="secondary"
                label={t('matters.matter.startNew')}
                onPress={() =>
                  router.open(APPLICATION_FORM, {matterId, startNew: true})
                }
              />
            )}
            <Button
              label={t(
                hasDraft ? 'matters.continueDraft' : 'matters.matter.apply',
              )}
              onPress={() => router.open(APPLICATION_FORM, {matterId})}
            />
          </ButtonRow>
        )
      }>
      <QueryPage query={query}>
        {matter => <MatterDetails matter={matter} />}
      </QueryPage>
    </Screen>
  );
};

export default MatterScreen;
