import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import IconButton from '../../components/IconButton';
import Loading from '../../components/Loading';
import Screen from '../../components/Screen';
import {useAmounts} from './useAmounts';

interface Props {
  title: string;
  /** While the cache is being read, the offline empty state would be premature. */
  isRestoring: boolean;
  footer?: ReactNode;
}

const RecordScreen = ({
  isRestoring,
  children,
  ...screen
}: PropsWithChildren<Props>) => {
  const {t} = useTranslation();
  const {areAmountsHidden, toggleAmounts} = useAmounts();
  return (
    <Screen
      {...screen}
      action={
        <IconButton
          icon={areAmountsHidden ? 'eye-off-outline' : 'eye-outline'}
          label={t(
            areAmountsHidden ? 'records.showAmounts' : 'records.hideAmounts',
          )}
          onPress={toggleAmounts}
        />
      }>
      {isRestoring ? <Loading /> : children}
    </Screen>
  );
};

export default RecordScreen;
