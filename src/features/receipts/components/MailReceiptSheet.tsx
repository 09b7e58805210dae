import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  receiptMailSchema,
  type ReceiptMailFields,
} from '@frondlet/core/receipts';
import {
  Banner,
  ButtonBar,
  FormTextField,
  Sheet,
} from '../../../shared/components';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useSchemaForm} from '../../../shared/hooks/useSchemaForm';

interface MailReceiptSheetProps {
  defaultRecipient: string;
  onSend: (fields: ReceiptMailFields) => Promise<void>;
  onClose: () => void;
}

export function MailReceiptSheet({
  defaultRecipient,
  onSend,
  onClose,
}: MailReceiptSheetProps): ReactNode {
  const {t} = useTranslation();
  const form = useSchemaForm(receiptMailSchema, {recipient: defaultRecipient});
  const {errorText, isRunning, runAction} = useAsyncAction(() =>
    form.handleSubmit(fields => onSend(fields).then(onClose))(),
  );
  return (
    <Sheet
      title={t('receipts.mail.title')}
      isOpen
      onClose={onClose}
      footer={
        <ButtonBar
          buttons={[
            {
              label: t('receipts.mail.send'),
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
        label={t('receipts.mail.recipient')}
        hint={t('receipts.mail.hint')}
        enterKeyHint="send"
        onSubmitEditing={() => runAction()}
      />
      {errorText ? <Banner tone="danger" message={errorText} /> : null}
    </Sheet>
  );
}
