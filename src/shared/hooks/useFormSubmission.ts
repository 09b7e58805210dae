import type {FieldPath, FieldValues, UseFormReturn} from 'react-hook-form';
import type {SubmittableForm} from '../components/forms/SubmitButton';
import {getErrorCode, type ApiErrorCode} from './data';
import {useAsyncAction} from './useAsyncAction';

export interface FormSubmission<
  Values extends FieldValues,
  Output,
> extends SubmittableForm {
  form: UseFormReturn<Values, unknown, Output>;
}

interface FormSubmissionOptions<Values extends FieldValues> {
  /** Server errors that are shown under a field. */
  fieldErrors?: Partial<
    Record<ApiErrorCode, {name: FieldPath<Values>; message: string}>
  >;
  /** Validates input outside the form. Resolving false prevents the request. */
  prepareRequest?: () => Promise<boolean>;
}

/** Validates `form` and sends its values to the server. */
export function useFormSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  sendRequest: (values: Output) => Promise<void>,
  {fieldErrors, prepareRequest}: FormSubmissionOptions<Values> = {},
): FormSubmission<Values, Output> {
  const {runAction, isRunning, errorText} = useAsyncAction(async () => {
    const isPrepared = (await prepareRequest?.()) ?? true;
    try {
      await form.handleSubmit(values => isPrepared && sendRequest(values))();
    } catch (error) {
      const fieldError = fieldErrors?.[getErrorCode(error)];
      if (!fieldError) {
        throw error;
      }
      const {name, message} = fieldError;
      form.setError(name, {message}, {shouldFocus: true});
    }
  });
  return {
    form,
    submitForm: () => runAction(),
    isSubmitting: isRunning,
    errorText,
  };
}
