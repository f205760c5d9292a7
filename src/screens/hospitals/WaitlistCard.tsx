import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import type {WaitlistEntry} from '../../../domain/hospitals/schemas';
import AppText from '../../components/AppText';
import BadgeCard from '../../components/BadgeCard';
import LabeledValue from '../../components/LabeledValue';
import {useDateFormat} from '../../language/useLanguage';
import {useVisitFormatter} from './useVisitFormatter';
import VisitSummary from './VisitSummary';

/** `children` are the entry's actions. */
const WaitlistCard = ({
  entry,
  children,
}: PropsWithChildren<{entry: WaitlistEntry}>) => {
  const {status, position, expiresAt, slot, hospital, patient} = entry;
  const {t} = useTranslation();
  const format = useDateFormat();
  const formatter = useVisitFormatter();
  const isOffer = status === 'offered';
  return (
    <BadgeCard
      icon={isOffer ? 'bell-ring-outline' : 'account-clock-outline'}
      color={isOffer ? 'good' : 'brand'}>
      <AppText
        role="heading"
        kind="title"
        color={isOffer ? 'good' : 'action'}
        align="center">
        {isOffer
          ? t('hospitals.waitlist.offered')
          : t('hospitals.waitlist.position', {position})}
      </AppText>
      <VisitSummary slot={slot} hospital={hospital} />
      <LabeledValue
        label={t('hospitals.visit.patient')}
        value={formatter.formatPatient(patient)}
      />
      <LabeledValue
        label={t(
          isOffer
            ? 'hospitals.waitlist.keptUntil'
            : 'hospitals.waitlist.closesAt',
        )}
        value={format(expiresAt, 'dayAndTime')}
      />
      {children}
    </BadgeCard>
  );
};

export default WaitlistCard;
