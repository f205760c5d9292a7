import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {formatAccountNumber} from '../../../domain/bills/accountNumber';
import type {BillAccount} from '../../../domain/bills/schemas';
import Row from '../../components/Row';
import {BILL} from '../../routes/bills';
import {useRouter} from '../../routes/useRouter';
import {joinCaption} from '../../shared/utils/joinCaption';
import {BILL_ICONS} from './billIcons';

const BillAccountRow = ({
  account: {type, accountNo, label},
  children,
}: PropsWithChildren<{account: BillAccount}>) => {
  const {t} = useTranslation();
  const router = useRouter();
  return (
    <Row
      {...BILL_ICONS[type]}
      title={joinCaption(label, t(`bills.type.${type}`))}
      caption={formatAccountNumber(type, accountNo)}
      onPress={() => router.open(BILL, {type, accountNo})}>
      {children}
    </Row>
  );
};

export default BillAccountRow;
