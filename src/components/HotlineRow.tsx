import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import Row from './Row';

interface Props {
  title: string;
  phoneNumber: string;
}

const HotlineRow = ({title, phoneNumber}: Props) => {
  const {t} = useTranslation();
  return (
    <Row
      icon="phone-outline"
      tone="good"
      title={title}
      caption={t('privacy.about.call', {phoneNumber})}
      // A tablet has no dialler. The caption still shows the number.
      onPress={() => Linking.openURL(`tel:${phoneNumber}`).catch(() => {})}
    />
  );
};

export default HotlineRow;
