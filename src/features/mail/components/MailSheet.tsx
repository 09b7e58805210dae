import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {mailRequestSchema, type MailRequest} from '@frondlet/core/mail';
import {FormTextField, Sheet, SubmitButton} from '../../../shared/components';
import {useFormSubmission} from '../../../shared/hooks/useFormSubmission';
import {useSchemaForm} from '../../../shared/hooks/useSchemaForm';

interface MailSheetProps {
  title: string;
  defaultRecipient: string;
  onSend: (fields: MailRequest) => Promise<void>;
  onClose: () => void;
}

export function MailSheet({
  title,
  defaultRecipient,
  onSend,
  onClose,
}: MailSheetProps): ReactNode {
  const {t} = useTranslation();
  const form = useSchemaForm(mailRequestSchema, {recipient: defaultRecipient});
  const submission = useFormSubmission(form, fields =>
    onSend(fields).then(onClose),
  );
  return (
    <Sheet
      title={title}
      isOpen
      onClose={onClose}
      footer={<SubmitButton form={submission} label={t('mail.send')} />}>
      <FormTextField
        control={form.control}
        name="recipient"
        inputType="email"
        label={t('mail.recipient')}
        hint={t('mail.hint')}
        enterKeyHint="send"
        onSubmitEditing={submission.submitForm}
      />
    </Sheet>
  );
}
