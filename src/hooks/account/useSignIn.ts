import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {
  requestSignInCode,
  updateMe,
  verifySignInCode,
  type CodeVerification,
  type Session,
} from '../../services/api/generated';
import {getLanguage} from '../../services/translations';
import {startSession} from '../../store/sessionStore';

export function useRequestCode(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (email: string) =>
      requestSignInCode({body: {email, language: getLanguage()}}),
  });
}

/** Starts the session, unless the account has no display name yet: `useCompleteAccount` then starts it. */
export function useVerifyCode(): UseMutationResult<
  Session,
  Error,
  CodeVerification
> {
  return useMutation({
    async mutationFn(body: CodeVerification) {
      const {data: session} = await verifySignInCode({body});
      if (session.user.displayName) {
        await startSession(session);
      }
      return session;
    },
  });
}

interface AccountCompletion {
  token: string;
  displayName: string;
}

export function useCompleteAccount(): UseMutationResult<
  void,
  Error,
  AccountCompletion
> {
  return useMutation({
    async mutationFn({token, displayName}: AccountCompletion) {
      const {data: user} = await updateMe({auth: token, body: {displayName}});
      await startSession({token, user});
    },
  });
}
