import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {WaitlistEntry} from '../../../domain/hospitals/schemas';
import {formatMoney} from '../../../domain/money';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import {ErrorBanner} from '../../components/errorStates';
import QueryPage from '../../components/QueryPage';
import Screen from '../../components/Screen';
import StateCard from '../../components/StateCard';
import {useLeaveWaitlist, useWaitlistEntries} from '../../network/waitlist';
import {EARLIEST_SLOTS} from '../../routes/hospitals';
import {useRouter} from '../../routes/useRouter';
import CancellationTerms from './CancellationTerms';
import {useBookAndPay} from './useBookAndPay';
import WaitlistCard from './WaitlistCard';

const LeaveButton = ({entry: {id, status}}: {entry: WaitlistEntry}) => {
  const {t} = useTranslation();
  const mutation = useLeaveWaitlist();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button
        kind="danger"
        label={t(`hospitals.waitlist.leave.${status}.action`)}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={t(`hospitals.waitlist.leave.${status}.question`)}
          text={t(`hospitals.waitlist.leave.${status}.effect`)}
          keepLabel={t('common.goBack')}
          confirmLabel={t(`hospitals.waitlist.leave.${status}.confirm`)}
          onConfirm={() => mutation.mutateAsync({id})}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
};

const WaitlistScreen = () => {
  const {t} = useTranslation();
  const router = useRouter();
  // Owned by the screen, because accepting an offer unmounts its card.
  const {bookSlot, error, isPending, variables} = useBookAndPay();

  const renderOfferActions = ({slot, patientId}: WaitlistEntry) => {
    const isSubmitted =
      variables?.slotId === slot.id && variables.patientId === patientId;
    const acceptOffer = () => bookSlot(slot, patientId);
    return (
      <>
        <CancellationTerms visitDate={slot.date} />
        {isSubmitted && <ErrorBanner error={error} onRetry={acceptOffer} />}
        <Button
          label={
            slot.feeFen > 0
              ? t('hospitals.waitlist.acceptAndPay', {
                  fee: formatMoney(slot.feeFen),
                })
              : t('hospitals.confirm.title')
          }
          busy={isSubmitted && isPending}
          onPress={acceptOffer}
        />
      </>
    );
  };

  return (
    <Screen title={t('hospitals.waitlist.title')}>
      <QueryPage query={useWaitlistEntries()}>
        {entries => (
          <>
            {entries.length === 0 && (
              <StateCard
                icon="account-clock-outline"
                title={t('hospitals.waitlist.empty')}
                text={t('hospitals.waitlist.emptyHelp')}
                action={{
                  label: t('hospitals.earliest.action'),
                  onPress: () => router.replace(EARLIEST_SLOTS, {}),
                }}
              />
            )}
            {entries.map(entry => (
              <WaitlistCard key={entry.id} entry={entry}>
                {entry.status === 'offered' && renderOfferActions(entry)}
                <LeaveButton entry={entry} />
              </WaitlistCard>
            ))}
            {entries.some(({status}) => status === 'waiting') && (
              <Banner tone="info" text={t('hospitals.waitlist.help')} />
            )}
          </>
        )}
      </QueryPage>
    </Screen>
  );
};

export default WaitlistScreen;
