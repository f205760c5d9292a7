import {useQuery, useQueryClient} from '@tanstack/react-query';
import type {EmailSettings} from '../../domain/mail/schemas';
import {useAppSelector} from '../shared/redux/hooks';
import {selectAccess} from '../shared/redux/session';
import {useApi, useIdempotentMutation} from './hooks';

const EMAIL_SETTINGS_KEY = ['emailSettings'];

export const useEmailSettings = ({background = false} = {}) => {
  const api = useApi();
  const isVerified = useAppSelector(selectAccess) === 'verified';
  return useQuery({
    queryKey: EMAIL_SETTINGS_KEY,
    queryFn: () => api.mail.getEmailSettings({}),
    enabled: isVerified || !background,
    meta: {background},
  });
};

const useSettingsUpdate = () => {
  const queryClient = useQueryClient();
  return {
    onSuccess: (settings: EmailSettings) =>
      queryClient.setQueryData(EMAIL_SETTINGS_KEY, settings),
  };
};

export const useRequestEmailCode = () =>
  useIdempotentMutation(useApi().mail.requestEmailCode);

export const useConfirmEmail = () =>
  useIdempotentMutation(useApi().mail.confirmEmail, useSettingsUpdate());

export const useRemoveEmail = () =>
  useIdempotentMutation(useApi().mail.removeEmail, useSettingsUpdate());
