import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import type {
  ApplicationDetail,
  ReusableInput,
} from '../../../../domain/matters/applicationSchemas';
import type {Matter} from '../../../../domain/matters/matterSchemas';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import {ErrorBanner} from '../../../components/errorStates';
import Page from '../../../components/Page';
import Screen from '../../../components/Screen';
import SectionTitle from '../../../components/SectionTitle';
import {useAnnouncement} from '../../../components/useAnnouncement';
import {useDiscardConfirmation} from '../../../components/useDiscardConfirmation';
import {REVIEW_APPLICATION} from '../../../routes/matters';
import {useRouter} from '../../../routes/useRouter';
import type {Theme} from '../../../styles/theme';
import {useStyles} from '../../../styles/ThemeProvider';
import ApplicantCard from '../ApplicantCard';
import MaterialEditor from '../photos/MaterialEditor';
import {useMaterialPhotos} from '../photos/useMaterialPhotos';
import DeleteDraftButton from './DeleteDraftButton';
import FormSections from './FormSections';
import {useDraftForm} from './useDraftForm';
import {useScrollToAnchor} from './useScrollToAnchor';

interface Props {
  id: string;
  matter: Matter;
  /** Absent until the draft exists on the server. */
  application?: ApplicationDetail | null;
  reusableInput?: ReusableInput;
}

const DraftEditor = ({id, matter, application, reusableInput}: Props) => {
  const {fields} = matter.formSchema;
  const materials = matter.materialDetails;
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const router = useRouter();
  const draft = useDraftForm(id, matter, {
    ...reusableInput?.formData,
    ...application?.formData,
  });
  const photos = useMaterialPhotos(
    {id, matterId: matter.id},
    application?.attachments,
    materials,
  );
  const {scrollRef, contentRef, registerAnchor, scrollToAnchor} =
    useScrollToAnchor();
  const {discardDialog, leaveWithoutConfirmation} = useDiscardConfirmation(
    draft.hasUnsavedIdNumber,
  );
  const [lastAction, setLastAction] = useState<'save' | 'review'>();
  const isSaveConfirmed = lastAction === 'save' && draft.isSaved;
  useAnnouncement(isSaveConfirmed ? t('matters.form.saved') : undefined);

  const saveDraft = () => {
    setLastAction('save');
    draft.save();
  };

  const continueAfterValidation = (invalidKeys: string[]) => {
    const invalidField = fields.find(({key}) => invalidKeys.includes(key));
    const invalidMaterial = materials.find(photos.getError);
    if (invalidField) {
      scrollToAnchor(invalidField.key);
    } else if (invalidMaterial) {
      scrollToAnchor(`material ${invalidMaterial.id}`);
    } else {
      draft.save(() => router.open(REVIEW_APPLICATION, {id}));
    }
  };

  const openReview = () => {
    Keyboard.dismiss();
    setLastAction('review');
    void draft.form.handleSubmit(
      () => continueAfterValidation([]),
      errors => continueAfterValidation(Object.keys(errors)),
    )();
  };

  const footer = (
    <>
      <ErrorBanner
        error={draft.saveError}
        onRetry={lastAction === 'review' ? openReview : saveDraft}
      />
      <ButtonRow>
        <Button
          kind="secondary"
          icon={isSaveConfirmed ? 'check' : undefined}
          label={t(
            isSaveConfirmed ? 'matters.form.saved' : 'matters.form.saveDraft',
          )}
          busy={draft.isSaving && lastAction === 'save'}
          onPress={saveDraft}
        />
        <Button
          label={t('matters.form.review')}
          busy={draft.isSaving && lastAction === 'review'}
          onPress={openReview}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen
      title={matter.name}
      action={
        <DeleteDraftButton
          id={id}
          onDeleted={() => leaveWithoutConfirmation(router.back)}
        />
      }
      footer={footer}>
      <Page ref={scrollRef}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <ApplicantCard />
          <FormSections
            fields={fields}
            control={draft.form.control}
            onChange={draft.recordChange}
            registerAnchor={registerAnchor}
          />
          {materials.length > 0 && (
            <SectionTitle title={t('matters.materials')} />
          )}
          {materials.map(material => (
            <View
              key={material.id}
              ref={view => registerAnchor(`material ${material.id}`, view)}
              collapsable={false}>
              <MaterialEditor
                material={material}
                photos={photos}
                showError={lastAction === 'review'}
                reusable={reusableInput?.materials.find(
                  ({materialId}) => materialId === material.id,
                )}
              />
            </View>
          ))}
        </View>
      </Page>
      {discardDialog}
    </Screen>
  );
};

const createStyles = ({gap}: Theme) => StyleSheet.create({content: {gap}});

export default DraftEditor;
