import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {DateField, type DateFieldProps} from './DateField';
import {PickerField, type PickerFieldProps} from './PickerField';
import {TextField, type TextFieldProps} from './TextField';

// The kit's fields, bound to a form from useSchemaForm. An empty field has the value ''.

export interface FormBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormBinding<Values, Output> & TextFieldProps): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormBinding<Values, Output> &
  Omit<DateFieldProps, 'value' | 'onChange'>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <DateField
      value={field.value || undefined}
      onChange={date => field.onChange(date ?? '')}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

export function FormPickerField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormBinding<Values, Output> &
  Omit<PickerFieldProps, 'value' | 'onChange'>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <PickerField
      value={field.value || undefined}
      onChange={value => field.onChange(value ?? '')}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
