import {
  useMutation,
  useQuery,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';
import type {
  ContactInput,
  ContactKind,
  PasswordChangeInput,
  ProfileInput,
  User,
} from '@zaure/domain/accounts';
import { useEffect } from 'react';
import { useDevice } from '../lib/device';
import { getSession, updateSession, useCurrentUser } from '../stores/sessionStore';
import { sendRequest } from './httpClient';
import { uploadPhoto } from './photoUpload';
import { invalidateResources, queryClient } from './queryClient';

function getProfileQueryKey(userId: string | undefined): QueryKey {
  return ['me', 'profile', userId];
}

/** Keeps the stored session's user equal to the server's, such as after a change of role. */
export function useCurrentUserSync(): void {
  const userId = useCurrentUser()?.id;
  const { data: user } = useQuery({
    queryKey: getProfileQueryKey(userId),
    queryFn: ({ signal }) => sendRequest<User>('GET', '/me', { signal }),
    enabled: userId !== undefined,
    meta: { isSilent: true },
  });

  useEffect(() => {
    if (user) updateSession({ user });
  }, [user]);
}

/** No socket event reports a role that the `admin:grant` command adds. */
export function refetchProfile(): void {
  void queryClient.refetchQueries({
    queryKey: getProfileQueryKey(getSession()?.user.id),
    stale: true,
  });
}

export async function cacheProfile(user: User): Promise<void> {
  const queryKey = getProfileQueryKey(user.id);
  // A request that started before the change would overwrite it.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, user);
  void invalidateResources('listings', 'reviews', 'bookings');
}

export function useUpdateProfileMutation(): UseMutationResult<User, Error, ProfileInput> {
  return useMutation({
    mutationFn: (input) => sendRequest<User>('PATCH', '/me', { data: input }),
    onSuccess: cacheProfile,
  });
}

export function useChangeContactMutation(
  kind: ContactKind
): UseMutationResult<User, Error, ContactInput> {
  return useMutation({
    mutationFn: (input) => sendRequest<User>('PUT', `/me/${kind}`, { data: input }),
    onSuccess: cacheProfile,
  });
}

export function useChangePasswordMutation(): UseMutationResult<void, Error, PasswordChangeInput> {
  return useMutation({
    mutationFn: (input) => sendRequest('PUT', '/me/password', { data: input }),
  });
}

/** Takes the local URI of a photo, or null to remove the avatar. */
export function useSetAvatarMutation(): UseMutationResult<User, Error, string | null> {
  const device = useDevice();
  const url = '/me/avatar';

  return useMutation({
    mutationFn: (photoUri) =>
      photoUri
        ? uploadPhoto<User>(device, { method: 'PUT', url, photoUri })
        : sendRequest<User>('DELETE', url),
    onSuccess: cacheProfile,
  });
}
