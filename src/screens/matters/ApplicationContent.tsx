import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {summarizeAnswers} from '../../../domain/matters/answerSummary';
import type {ApplicationDetail} from '../../../domain/matters/applicationSchemas';
import {isFinal} from '../../../domain/matters/timeline';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import SectionTitle from '../../components/SectionTitle';
import {useLanguage} from '../../language/useLanguage';
import AttachmentGrid from './photos/AttachmentGrid';

interface Props {
  application: ApplicationDetail;
}

export const AnswerList = ({application}: Props) => {
  const {t} = useTranslation();
  const answers = summarizeAnswers(application, useLanguage());
  return (
    answers.length > 0 && (
      <>
        <SectionTitle title={t('matters.answers')} />
        <Card>
          {answers.map(({key, label, value}) => (
            <View key={key} accessible>
              <AppText kind="caption">{label}</AppText>
              <AppText>{value}</AppText>
            </View>
          ))}
        </Card>
      </>
    )
  );
};

export const MaterialList = ({application}: Props) => {
  const {t} = useTranslation();
  const materials = application.materials
    .map(material => ({
      ...material,
      attachments: application.attachments.filter(
        ({materialId}) => materialId === material.id,
      ),
    }))
    .filter(({requested, attachments}) => requested || attachments.length > 0);

  if (materials.length === 0) {
    const wasPurged =
      isFinal(application.status) && application.matter.materials.length > 0;
    return (
      wasPurged && (
        <AppText kind="caption">{t('matters.photos.expired')}</AppText>
      )
    );
  }
  return (
    <>
      <SectionTitle title={t('matters.materials')} />
      <Rows>
        {materials.map(({id, name, requested, attachments}) => (
          <Row
            key={id}
            icon={requested ? 'file-alert-outline' : 'file-check-outline'}
            tone={requested ? 'warning' : 'action'}
            title={name}
            caption={t('matters.photos.count', {count: attachments.length})}
            trailing={
              <AttachmentGrid
                applicationId={application.id}
                attachments={attachments}
              />
            }>
            {requested && (
              <Chip tone="warning" label={t('matters.application.addMore')} />
            )}
          </Row>
        ))}
      </Rows>
    </>
  );
};
