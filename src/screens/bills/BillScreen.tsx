import {BILL_TITLES} from '../../../domain/bills/descriptions';
import Page from '../../components/Page';
import {QueryFallback} from '../../components/queryStates';
import Screen from '../../components/Screen';
import {useLanguage} from '../../language/useLanguage';
import {useBillAccounts} from '../../network/bills';
import type {BILL} from '../../routes/bills';
import type {ScreenProps} from '../../routes/route';
import {useAppSelector} from '../../shared/redux/hooks';
import {selectUser} from '../../shared/redux/session';
import BillForm from './BillForm';

const BillScreen = ({route}: ScreenProps<typeof BILL>) => {
  const {type, accountNo} = route.params;
  const title = BILL_TITLES[type][useLanguage()];
  const userPhone = useAppSelector(selectUser)?.phone ?? '';
  const query = useBillAccounts();

  if (!query.data) {
    return (
      <Screen title={title}>
        <Page>
          <QueryFallback query={query} />
        </Page>
      </Screen>
    );
  }

  const savedAccounts = query.data.filter(account => account.type === type);
  const defaultAccountNo = type === 'mobile' ? userPhone : '';
  return (
    <BillForm
      title={title}
      type={type}
      savedAccounts={savedAccounts}
      initialAccountNo={
        accountNo ?? savedAccounts[0]?.accountNo ?? defaultAccountNo
      }
    />
  );
};

export default BillScreen;
