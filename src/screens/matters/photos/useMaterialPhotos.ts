import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import type {Attachment} from '../../../../domain/matters/applicationSchemas';
import type {Material} from '../../../../domain/matters/matterSchemas';
import {
  findMissingMaterials,
  MAX_ATTACHMENTS,
} from '../../../../domain/matters/rules';
import type {DraftReference} from '../../../network/applicationCache';
import {selectPendingPhotos} from '../../../shared/redux/drafts';
import {useAppSelector} from '../../../shared/redux/hooks';

/** The uploaded and pending photos of one application. Each of `requiredMaterials` needs a new photo. */
export const useMaterialPhotos = (
  application: DraftReference,
  attachments: Attachment[] = [],
  requiredMaterials: Material[] = [],
) => {
  const {t} = useTranslation();
  const pendingPhotos = useAppSelector(
    state => selectPendingPhotos(state, application.id),
    shallowEqual,
  );
  const missingMaterials = findMissingMaterials(requiredMaterials, attachments);

  return {
    application,
    attachments,
    pendingPhotos,
    remainingCount: MAX_ATTACHMENTS - attachments.length - pendingPhotos.length,

    /** Why `material` blocks submission, if it does. */
    getError(material: Material): string | undefined {
      if (pendingPhotos.some(({materialId}) => materialId === material.id)) {
        return t('matters.photos.stillUploading');
      }
      return missingMaterials.includes(material)
        ? t('matters.photos.required')
        : undefined;
    },
  };
};

export type MaterialPhotos = ReturnType<typeof useMaterialPhotos>;
