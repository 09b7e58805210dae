import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {LIMITS} from '@frondlet/core/limits';
import {TextField, type TextFieldProps} from '../../../shared/components';

export function NoteField(fieldProps: Partial<TextFieldProps>): ReactNode {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('care.fields.note')}
      inputType="multiline"
      isOptional
      maxLength={LIMITS.freeTextLength}
      {...fieldProps}
    />
  );
}
