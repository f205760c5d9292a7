import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useDevices} from '../../shared/services/devices';

const PERMISSION_KEY = ['notificationPermission'];

/** Refetches when the app returns to the foreground, as it does from the system settings. */
export const useHasNotificationPermission = (): boolean | undefined =>
  useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: useDevices().localNotifications.hasPermission,
    networkMode: 'always',
  }).data;

export const useRequestNotificationPermission = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: useDevices().localNotifications.requestPermission,
    onSuccess: isGranted => queryClient.setQueryData(PERMISSION_KEY, isGranted),
  }).mutate;
};
