import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDevice } from '../lib/device';
import type { PushPermission } from '../lib/pushTypes';
import { showErrorToast } from '../lib/toasts';

const QUERY_KEY = ['pushPermission'];

interface PushPermissionControl {
  /** Undefined until the system has reported it. */
  permission: PushPermission | undefined;
  requestPermission(): void;
}

export function usePushPermission(): PushPermissionControl {
  const { push } = useDevice();
  const queryClient = useQueryClient();
  // A return from the system settings refetches the permission.
  const permissionQuery = useQuery({
    queryKey: QUERY_KEY,
    queryFn: push.getPermission,
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  });
  const requestMutation = useMutation({
    mutationFn: push.requestPermission,
    onSuccess: (permission) => queryClient.setQueryData(QUERY_KEY, permission),
    onError: showErrorToast,
  });

  return { permission: permissionQuery.data, requestPermission: requestMutation.mutate };
}
