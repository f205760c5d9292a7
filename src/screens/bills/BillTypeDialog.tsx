import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {billType} from '../../../domain/bills/schemas';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Row from '../../components/Row';
import {BILL} from '../../routes/bills';
import {useRouter} from '../../routes/useRouter';
import {BILL_ICONS} from './billIcons';

/** Opens an empty account form for the selected bill type. */
const BillTypeDialog = ({onClose}: {onClose(): void}) => {
  const {t} = useTranslation();
  const router = useRouter();
  return (
    <Dialog title={t('bills.accounts.chooseType')} onClose={onClose}>
      <View>
        {billType.options.map(type => (
          <Row
            key={type}
            {...BILL_ICONS[type]}
            title={t(`bills.type.${type}`)}
            onPress={() => {
              onClose();
              router.open(BILL, {type, accountNo: ''});
            }}
          />
        ))}
      </View>
      <Button kind="secondary" label={t('common.close')} onPress={onClose} />
    </Dialog>
  );
};

export default BillTypeDialog;
