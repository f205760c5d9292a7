import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Page from '../../components/Page';
import Screen from '../../components/Screen';
import StateCard from '../../components/StateCard';
import {useRouter} from '../../routes/useRouter';

const AccountDeletedScreen = () => {
  const {t} = useTranslation();
  const router = useRouter();
  return (
    <Screen
      title={t('privacy.deletion.title')}
      footer={<Button label={t('common.backHome')} onPress={router.back} />}>
      <Page>
        <StateCard
          icon="check-circle-outline"
          color="good"
          title={t('privacy.deletion.done')}
          text={t('privacy.deletion.doneHelp')}
        />
      </Page>
    </Screen>
  );
};

export default AccountDeletedScreen;
