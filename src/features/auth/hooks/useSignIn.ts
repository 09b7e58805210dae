import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {loginRequestSchema, type LoginRequest} from '@frondlet/core/auth';
import {
  useAppServices,
  useSessionState,
  type UnsentWork,
} from '../../../shared/hooks/data';
import {
  useFormSubmission,
  type FormSubmission,
} from '../../../shared/hooks/useFormSubmission';
import {useSchemaForm} from '../../../shared/hooks/useSchemaForm';
import {useServerAddress, type ServerAddress} from './useServerAddress';

const SIGN_OUT_TEXT_KEYS = {
  sessionExpired: 'errors.invalid_token',
  userInactive: 'errors.user_inactive',
} as const;

interface SignInValues {
  email: string;
  password: string;
}

export interface SignIn extends FormSubmission<SignInValues, LoginRequest> {
  serverAddress: ServerAddress;
  unsentWork: UnsentWork[];
  /** Why the server ended the previous session. */
  signOutText?: string;
}

export function useSignIn(): SignIn {
  const {t} = useTranslation();
  const {session} = useAppServices();
  const sessionState = useSessionState();
  const serverAddress = useServerAddress();
  const form = useSchemaForm<SignInValues, LoginRequest>(loginRequestSchema, {
    email: '',
    password: '',
  });
  const [unsentWork, setUnsentWork] = useState<UnsentWork[]>([]);

  useEffect(() => {
    // An unreadable store is reported after its user signs in.
    session.listUnsentWork().then(setUnsentWork, () => {});
  }, [session]);

  const submission = useFormSubmission(
    form,
    ({email, password}) => session.signIn(email, password),
    {prepareRequest: serverAddress.saveAddress},
  );

  const reason =
    sessionState.status === 'signedOut' ? sessionState.reason : undefined;
  return {
    ...submission,
    serverAddress,
    unsentWork,
    signOutText:
      reason && !form.formState.isSubmitted
        ? t(SIGN_OUT_TEXT_KEYS[reason])
        : undefined,
  };
}
