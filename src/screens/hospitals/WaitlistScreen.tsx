import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {WaitlistEntry} from '../../../domain/hospitals/schemas';
import {formatMoney} from '../../../domain/money';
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
import WaitlistHelp from './WaitlistHelp';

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
          keepLabel={t('hospitals.notNow')}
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
  const {bookSlot, error, isPending} = useBookAndPay();
  // After a lost reply the entry is gone from the list, but a retry must still reach its hold.
  const [acceptedEntry, setAcceptedEntry] = useState<WaitlistEntry>();

  const acceptOffer = (entry: WaitlistEntry) => {
    setAcceptedEntry(entry);
    bookSlot(entry.slot, entry.patientId);
  };

  const renderOfferActions = (entry: WaitlistEntry) => {
    const {slot} = entry;
    return (
      <>
        <CancellationTerms visitDate={slot.date} />
        <Button
          label={
            slot.feeFen > 0
              ? t('hospitals.waitlist.acceptAndPay', {
                  fee: formatMoney(slot.feeFen),
                })
              : t('hospitals.confirm.title')
          }
          busy={isPending && acceptedEntry?.id === entry.id}
          onPress={() => acceptOffer(entry)}
        />
      </>
    );
  };

  return (
    <Screen
      title={t('hospitals.waitlist.title')}
      footer={
        error &&
        acceptedEntry && (
          <ErrorBanner
            error={error}
            onRetry={() => acceptOffer(acceptedEntry)}
          />
        )
      }>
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
              <WaitlistHelp />
            )}
          </>
        )}
      </QueryPage>
    </Screen>
  );
};

export default WaitlistScreen;
