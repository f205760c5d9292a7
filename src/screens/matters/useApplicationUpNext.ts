import {useTranslation} from 'react-i18next';
import {formatMoney} from '../../../domain/money';
import {useApplicationsAwaitingResident} from '../../network/applications';
import {APPLICATION, APPLICATION_FORM} from '../../routes/matters';
import {useRouter} from '../../routes/useRouter';
import {useCanShowPersonalData} from '../../shared/utils/useCanShowPersonalData';
import type {UpNextItem} from '../home/upNextItem';
import {useDrafts} from './useDrafts';

/** Every supplement request and unpaid fee, and the latest draft. */
export const useApplicationUpNext = (): UpNextItem[] => {
  const {t} = useTranslation();
  const router = useRouter();
  const {data: applications = []} = useApplicationsAwaitingResident();
  const {drafts} = useDrafts();
  if (!useCanShowPersonalData()) {
    return [];
  }

  const supplementItems = applications
    .filter(({status}) => status === 'supplement_requested')
    .map(({id, matterName}): UpNextItem => ({
      id: `supplement ${id}`,
      kind: 'supplement',
      icon: 'file-alert-outline',
      tone: 'warning',
      title: matterName,
      caption: t('matters.upNext.supplement'),
      actionLabel: t('matters.application.supplement'),
      onPress: () => router.open(APPLICATION, {id}),
    }));

  const feeItems = applications
    .filter(({feeStatus}) => feeStatus === 'unpaid')
    .map(({id, matterName, feeFen}): UpNextItem => ({
      id: `fee ${id}`,
      kind: 'unpaid_fee',
      icon: 'cash-clock',
      tone: 'warning',
      title: matterName,
      caption: t('matters.application.feeDue', {amount: formatMoney(feeFen)}),
      actionLabel: t('payments.pay', {amount: formatMoney(feeFen)}),
      onPress: () => router.open(APPLICATION, {id}),
    }));

  const draftItems = drafts
    .slice(0, 1)
    .map(({id, matterId, matterName}): UpNextItem => ({
      id: `draft ${id}`,
      kind: 'draft',
      icon: 'file-edit-outline',
      tone: 'action',
      title: matterName,
      caption: t('matters.upNext.draft'),
      actionLabel: t('matters.continueDraft'),
      onPress: () => router.open(APPLICATION_FORM, {matterId, draftId: id}),
    }));

  return [...supplementItems, ...feeItems, ...draftItems];
};
