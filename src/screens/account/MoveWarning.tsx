import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner';
import {ErrorBanner} from '../../components/errorStates';
import {useDateFormat} from '../../language/useLanguage';
import {useAccountMoves, useRefuseMove} from '../../network/account';

/** Lets the old number refuse while the account is waiting to move to a new one. */
const MoveWarning = () => {
  const {t} = useTranslation();
  const format = useDateFormat();
  const [move] = useAccountMoves().data ?? [];
  const refusing = useRefuseMove();
  if (!move) {
    return refusing.isSuccess ? (
      <Banner tone="good" text={t('account.move.refused')} />
    ) : null;
  }
  const refuse = () => refusing.mutate({id: move.id});
  return (
    <>
      <Banner
        tone="bad"
        text={t('account.move.warning', {
          phone: move.newPhoneMasked,
          time: format(move.movesAt, 'dayAndTime'),
        })}
        action={{
          kind: 'danger',
          label: t('account.move.refuse'),
          busy: refusing.isPending,
          onPress: refuse,
        }}
      />
      <ErrorBanner error={refusing.error} onRetry={refuse} />
    </>
  );
};

export default MoveWarning;
