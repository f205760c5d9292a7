import {useTranslation} from 'react-i18next';
import {hasAccess} from '../../../domain/endpoint';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import SectionTitle from '../../components/SectionTitle';
import {useRouter} from '../../routes/useRouter';
import {useAppSelector} from '../../shared/redux/hooks';
import {selectAccess} from '../../shared/redux/session';
import {useCanShowPersonalData} from '../../shared/utils/useCanShowPersonalData';
import {FEATURES, type FeatureId} from './features';

interface Props {
  title: string;
  featureIds: readonly FeatureId[];
}

/** A feature above the user's access level is listed as locked. Like its tile, it opens Sign-in or Verify. */
const FeatureResults = ({title, featureIds}: Props) => {
  const {t} = useTranslation();
  const router = useRouter();
  const access = useAppSelector(selectAccess);
  const canShowPersonalData = useCanShowPersonalData();
  const lockedCaption = t(
    access === 'guest'
      ? 'home.search.needsSignIn'
      : 'home.search.needsVerification',
  );
  if (featureIds.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={title} />
      <Rows>
        {featureIds.map(id => {
          const {route, icon, tone} = FEATURES[id];
          const isUnlocked =
            hasAccess(access, route.access) ||
            (route.availableOffline && canShowPersonalData);
          return (
            <Row
              key={id}
              icon={icon}
              tone={tone}
              title={t(`home.features.${id}`)}
              caption={isUnlocked ? undefined : lockedCaption}
              onPress={() => router.open(route)}
            />
          );
        })}
      </Rows>
    </>
  );
};

export default FeatureResults;
