import {useMutation} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {DataExport} from '../../../domain/privacy/schemas';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import {ErrorBanner} from '../../components/errorStates';
import LabeledValue from '../../components/LabeledValue';
import Page from '../../components/Page';
import Screen from '../../components/Screen';
import StateCard from '../../components/StateCard';
import {useExportData} from '../../network/privacy';
import {useDevices} from '../../shared/services/devices';
import {serializeExport} from './exportParts';

const COUNTED_SECTIONS = [
  'applications',
  'appointments',
  'payments',
  'patients',
  'billAccounts',
  'vehicles',
  'notifications',
  'consents',
  'accessLog',
] as const;

const ExportResult = ({dataExport}: {dataExport: DataExport}) => {
  const {t} = useTranslation();
  const {shareText} = useDevices();
  const share = useMutation({mutationFn: (text: string) => shareText(text)});
  const parts = useMemo(() => serializeExport(dataExport), [dataExport]);
  const isSinglePart = parts.length === 1;

  const shareButtons = parts.map((part, index) => (
    <Button
      key={index}
      icon="share-variant-outline"
      label={
        isSinglePart
          ? t('privacy.export.share')
          : t('privacy.export.sharePart', {
              number: index + 1,
              total: parts.length,
            })
      }
      onPress={() => share.mutate(part)}
    />
  ));

  return (
    <Screen
      title={t('privacy.export.title')}
      footer={isSinglePart && shareButtons}>
      {share.isError && (
        <Banner edgeToEdge tone="bad" text={t('privacy.export.shareFailed')} />
      )}
      <Page>
        <StateCard
          icon="check-circle-outline"
          color="good"
          title={t('privacy.export.ready')}
          text={t('privacy.export.readyHelp')}>
          {COUNTED_SECTIONS.map(name => {
            const section = dataExport[name];
            return (
              Array.isArray(section) && (
                <LabeledValue
                  key={name}
                  label={t(`privacy.export.sections.${name}`)}
                  value={String(section.length)}
                />
              )
            );
          })}
        </StateCard>
        {!isSinglePart && shareButtons}
      </Page>
    </Screen>
  );
};

const DataExportScreen = () => {
  const {t} = useTranslation();
  const {mutate: exportData, data, error, isPending} = useExportData();
  if (data) {
    return <ExportResult dataExport={data} />;
  }
  return (
    <Screen
      title={t('privacy.export.title')}
      footer={
        <>
          <ErrorBanner error={error} onRetry={exportData} />
          <Button
            label={t('privacy.export.start')}
            busy={isPending}
            onPress={exportData}
          />
        </>
      }>
      <Page>
        <StateCard
          icon="tray-arrow-down"
          title={t('privacy.export.caption')}
          text={t('privacy.export.intro')}
        />
      </Page>
    </Screen>
  );
};

export default DataExportScreen;
