import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Session, SignInInput, SignUpInput } from '@zaure/domain/accounts';
import type {
  PasswordResetInput,
  ResetCodeReceipt,
  ResetCodeRequest,
} from '@zaure/domain/passwordReset';
import { setSession } from '../stores/sessionStore';
import { sendRequest } from './httpClient';

function useSessionMutation<Input>(url: string): UseMutationResult<Session, Error, Input> {
  return useMutation({
    mutationFn: (input: Input) => sendRequest<Session>('POST', url, { data: input }),
    onSuccess: setSession,
  });
}

export function useSignInMutation(): UseMutationResult<Session, Error, SignInInput> {
  return useSessionMutation('/auth/sign-in');
}

export function useSignUpMutation(): UseMutationResult<Session, Error, SignUpInput> {
  return useSessionMutation('/auth/sign-up');
}

export function useResetPasswordMutation(): UseMutationResult<Session, Error, PasswordResetInput> {
  return useSessionMutation('/auth/reset-password');
}

export function useRequestResetCodeMutation(): UseMutationResult<
  ResetCodeReceipt,
  Error,
  ResetCodeRequest
> {
  return useMutation({
    mutationFn: (input) =>
      sendRequest<ResetCodeReceipt>('POST', '/auth/reset-code', { data: input }),
  });
}
