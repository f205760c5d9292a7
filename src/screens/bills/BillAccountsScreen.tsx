import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {BillAccount} from '../../../domain/bills/schemas';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import ConfirmDialog from '../../components/ConfirmDialog';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import {useBillAccounts, useRemoveBillAccount} from '../../network/bills';
import BillAccountRow from './BillAccountRow';
import BillTypeDialog from './BillTypeDialog';
import {getAccountName} from './getAccountName';
import RenameAccountDialog from './RenameAccountDialog';

type DialogState =
  {kind: 'add'} | {kind: 'rename' | 'remove'; account: BillAccount};

const BillAccountsScreen = () => {
  const {t} = useTranslation();
  const query = useBillAccounts();
  const removeAccount = useRemoveBillAccount();
  const [dialog, setDialog] = useState<DialogState>();
  const closeDialog = () => setDialog(undefined);
  const addAction = {
    label: t('bills.accounts.add'),
    onPress: () => setDialog({kind: 'add'}),
  };

  const renderAccount = (account: BillAccount) => {
    const name = getAccountName(account);
    return (
      <View style={styles.item}>
        <BillAccountRow account={account} />
        <ButtonRow>
          <Button
            kind="plain"
            icon="pencil-outline"
            label={t('bills.accounts.rename')}
            accessibilityLabel={t('bills.accounts.renameNamed', {name})}
            onPress={() => setDialog({kind: 'rename', account})}
          />
          <Button
            kind="plain"
            icon="trash-can-outline"
            label={t('common.remove')}
            accessibilityLabel={t('common.removeNamed', {name})}
            onPress={() => setDialog({kind: 'remove', account})}
          />
        </ButtonRow>
      </View>
    );
  };

  return (
    <Screen
      title={t('bills.accounts.title')}
      footer={Boolean(query.data?.length) && <Button {...addAction} />}>
      <QueryList
        query={query}
        items={query.data}
        empty={{
          icon: 'card-account-details-outline',
          title: t('bills.accounts.empty'),
          text: t('bills.accounts.emptyHelp'),
          action: addAction,
        }}>
        {renderAccount}
      </QueryList>
      {dialog?.kind === 'add' && <BillTypeDialog onClose={closeDialog} />}
      {dialog?.kind === 'rename' && (
        <RenameAccountDialog account={dialog.account} onClose={closeDialog} />
      )}
      {dialog?.kind === 'remove' && (
        <ConfirmDialog
          title={t('common.removeQuestion', {
            name: getAccountName(dialog.account),
          })}
          text={t('bills.accounts.removeEffect')}
          confirmLabel={t('common.remove')}
          onConfirm={() => removeAccount.mutateAsync({id: dialog.account.id})}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({item: {paddingBottom: 4}});

export default BillAccountsScreen;
