import {useState} from 'react';
import {
  resetCodeRequestSchema,
  type ResetCodeRequest,
} from '@frondlet/core/auth';
import {requestResetCode} from '../../../services/api/endpoints/account.api';
import {useApi} from '../../../shared/hooks/data';
import {
  useFormSubmission,
  type FormSubmission,
} from '../../../shared/hooks/useFormSubmission';
import {useSchemaForm} from '../../../shared/hooks/useSchemaForm';
import {
  useServerAddress,
  type ServerAddress,
} from '../../auth/hooks/useServerAddress';

interface ForgotPassword extends FormSubmission<
  ResetCodeRequest,
  ResetCodeRequest
> {
  serverAddress: ServerAddress;
  /** Set once the server has accepted the request. */
  submittedEmail?: string;
  editEmail: () => void;
}

export function useForgotPassword(): ForgotPassword {
  const api = useApi();
  const serverAddress = useServerAddress();
  const [submittedEmail, setSubmittedEmail] = useState<string>();
  const submission = useFormSubmission(
    useSchemaForm(resetCodeRequestSchema, {email: ''}),
    async values => {
      await requestResetCode(api, values);
      setSubmittedEmail(values.email);
    },
    {prepareRequest: serverAddress.saveAddress},
  );
  return {
    ...submission,
    serverAddress,
    submittedEmail,
    editEmail: () => setSubmittedEmail(undefined),
  };
}
