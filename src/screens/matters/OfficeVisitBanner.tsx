import {useTranslation} from 'react-i18next';
import type {Matter} from '../../../domain/matters/matterSchemas';
import Banner from '../../components/Banner';

const OfficeVisitBanner = ({matter}: {matter: Matter}) => {
  const {t} = useTranslation();
  return matter.fullyOnline ? null : (
    <Banner
      tone="warning"
      icon="office-building-marker-outline"
      text={t('matters.officeVisitNotice', {address: matter.officeAddress})}
    />
  );
};

export default OfficeVisitBanner;
