import {useTranslation} from 'react-i18next';
import Row from './Row';
import {usePhoneCall} from './usePhoneCall';

interface Props {
  title: string;
  phoneNumber: string;
}

const HotlineRow = ({title, phoneNumber}: Props) => {
  const {t} = useTranslation();
  const {startCall, failureBanner} = usePhoneCall(phoneNumber);
  return (
    <Row
      icon="phone-outline"
      tone="good"
      title={title}
      caption={t('common.call', {phoneNumber})}
      onPress={startCall}>
      {failureBanner}
    </Row>
  );
};

export default HotlineRow;
