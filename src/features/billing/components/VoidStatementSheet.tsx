import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Statement} from '@frondlet/core/billing';
import {
  AppText,
  ButtonBar,
  ErrorBanner,
  FormTextField,
  Sheet,
} from '../../../shared/components';
import {useVoidStatement} from '../hooks/useVoidStatement';

interface VoidStatementSheetProps {
  statement: Statement;
  isOpen: boolean;
  onClose: () => void;
}

export function VoidStatementSheet({
  statement,
  isOpen,
  onClose,
}: VoidStatementSheetProps): ReactNode {
  const {t} = useTranslation();
  const {form, submitForm, isSubmitting, errorText} = useVoidStatement(
    statement,
    onClose,
  );

  return (
    <Sheet
      title={t('billing.voiding.title', {
        statementNumber: statement.statementNumber,
      })}
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <ButtonBar
          buttons={[
            {label: t('billing.voiding.keep'), onPress: onClose},
            {
              label: t('billing.voiding.confirm'),
              variant: 'danger',
              isLoading: isSubmitting,
              onPress: submitForm,
            },
          ]}
        />
      }>
      <AppText>{t('billing.voiding.message')}</AppText>
      <FormTextField
        control={form.control}
        name="reason"
        label={t('billing.voiding.reason')}
      />
      <ErrorBanner message={errorText} />
    </Sheet>
  );
}
