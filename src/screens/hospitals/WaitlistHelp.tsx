import {useTranslation} from 'react-i18next';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import SectionTitle from '../../components/SectionTitle';

const STEPS = [
  {key: 'order', icon: 'message-text-outline'},
  {key: 'offer', icon: 'timer-outline'},
] as const;

const WaitlistHelp = () => {
  const {t} = useTranslation();
  return (
    <>
      <SectionTitle title={t('hospitals.waitlist.help.title')} />
      <Rows>
        {STEPS.map(({key, icon}) => (
          <Row
            key={key}
            icon={icon}
            title={t(`hospitals.waitlist.help.${key}.title`)}
            caption={t(`hospitals.waitlist.help.${key}.caption`)}
          />
        ))}
      </Rows>
    </>
  );
};

export default WaitlistHelp;
