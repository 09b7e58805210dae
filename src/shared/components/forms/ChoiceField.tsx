import type {ReactElement} from 'react';
import {Box} from '../layout/Box';
import {memoizeControl} from '../memoizeControl';
import type {IconName} from '../ui/Icon';
import {Pill} from '../ui/Pill';
import {controlStyles} from './control.styles';
import {Field, type FieldProps} from './Field';

export interface ChoiceOption<Value extends string> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface ChoiceFieldProps<Value extends string> extends FieldProps {
  options: readonly ChoiceOption<Value>[];
  /** An array makes the pills checkboxes instead of radio buttons. */
  value: Value | readonly Value[] | undefined;
  /** Receives the pressed option. */
  onSelect: (value: Value) => void;
}

/** A short choice, shown as pills. */
export const ChoiceField = memoizeControl(function ChoiceFieldView<
  Value extends string,
>({
  options,
  value,
  onSelect,
  ...fieldProps
}: ChoiceFieldProps<Value>): ReactElement {
  const isMultiple = Array.isArray(value);
  return (
    <Field {...fieldProps}>
      <Box
        role={isMultiple ? 'group' : 'radiogroup'}
        aria-label={fieldProps.label}
        style={controlStyles.pills}>
        {options.map(option => (
          <Pill
            key={option.value}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={option.label}
            icon={option.icon}
            isSelected={
              isMultiple ? value.includes(option.value) : value === option.value
            }
            onPress={() => onSelect(option.value)}
          />
        ))}
      </Box>
    </Field>
  );
});
