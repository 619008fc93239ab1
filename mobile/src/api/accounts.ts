import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Session, SignInInput, SignUpInput } from '@zaure/domain/accounts';
import { setSession } from '../stores/sessionStore';
import { sendRequest } from './httpClient';

export function useSignInMutation(): UseMutationResult<Session, Error, SignInInput> {
  return useMutation({
    mutationFn: (input) => sendRequest<Session>('POST', '/auth/sign-in', { data: input }),
    onSuccess: setSession,
  });
}

export function useSignUpMutation(): UseMutationResult<Session, Error, SignUpInput> {
  return useMutation({
    mutationFn: (input) => sendRequest<Session>('POST', '/auth/sign-up', { data: input }),
    onSuccess: setSession,
  });
}
