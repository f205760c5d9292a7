import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import BadgeCard from '../../components/BadgeCard';
import Button from '../../components/Button';
import IconBullet from '../../components/IconBullet';
import {PRIVACY_NOTICE} from '../../routes/privacy';
import {useRouter} from '../../routes/useRouter';

const BULLETS = [
  {name: 'identity', icon: 'card-account-details-outline'},
  {name: 'sharing', icon: 'office-building-outline'},
  {name: 'permissions', icon: 'map-marker-outline'},
  {name: 'rights', icon: 'account-check-outline'},
] as const;

const NoticeSummary = ({title, intro}: {title: string; intro: string}) => {
  const {t} = useTranslation();
  const router = useRouter();
  return (
    <BadgeCard icon="shield-lock-outline">
      <AppText role="heading" kind="title" align="center">
        {title}
      </AppText>
      <AppText color="secondary" align="center">
        {intro}
      </AppText>
      {BULLETS.map(({name, icon}) => (
        <IconBullet
          key={name}
          icon={icon}
          text={t(`privacy.summary.${name}`)}
        />
      ))}
      <Button
        kind="secondary"
        label={t('privacy.summary.readNotice')}
        onPress={() => router.open(PRIVACY_NOTICE)}
      />
    </BadgeCard>
  );
};

export default NoticeSummary;
