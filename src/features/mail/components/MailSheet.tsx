import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {mailRequestSchema, type MailRequest} from '@frondlet/core/mail';
import {
  Banner,
  ButtonBar,
  FormTextField,
  Sheet,
} from '../../../shared/components';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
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
  const {errorText, isRunning, runAction} = useAsyncAction(() =>
    form.handleSubmit(fields => onSend(fields).then(onClose))(),
  );
  return (
    <Sheet
      title={title}
      isOpen
      onClose={onClose}
      footer={
        <ButtonBar
          buttons={[
            {
              label: t('mail.send'),
              icon: 'send-outline',
              isLoading: isRunning,
              onPress: runAction,
            },
          ]}
        />
      }>
      <FormTextField
        control={form.control}
        name="recipient"
        inputType="email"
        label={t('mail.recipient')}
        hint={t('mail.hint')}
        enterKeyHint="send"
        onSubmitEditing={() => runAction()}
      />
      {errorText ? <Banner tone="danger" message={errorText} /> : null}
    </Sheet>
  );
}
