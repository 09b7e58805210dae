import type {ReactNode} from 'react';
import {ButtonBar} from '../layout/ButtonBar';
import {Button} from '../ui/Button';
import {ErrorBanner} from '../ui/ErrorBanner';

export interface SubmittableForm {
  submitForm: () => Promise<void>;
  isSubmitting: boolean;
  /** The text of a failure that belongs to no field. */
  errorText?: string;
}

interface SubmitButtonProps {
  form: SubmittableForm;
  label: string;
  /** Fills the width on desktop too. */
  isFullWidth?: boolean;
}

/** A form's only button, below the error of its last submission. */
export function SubmitButton({
  form,
  label,
  isFullWidth,
}: SubmitButtonProps): ReactNode {
  const action = {
    label,
    isLoading: form.isSubmitting,
    onPress: form.submitForm,
  };
  return (
    <>
      <ErrorBanner message={form.errorText} />
      {isFullWidth ? <Button {...action} /> : <ButtonBar buttons={[action]} />}
    </>
  );
}
