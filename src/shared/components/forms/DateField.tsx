import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DateInputProps} from '../../../services/device/device.types';
import {useDeviceServices} from '../../hooks/useDeviceServices';
import {useFormatters} from '../../hooks/useFormatters';
import {IconButton} from '../ui/IconButton';
import {controlStyles} from './control.styles';
import {Field, type FieldProps} from './Field';

export interface DateFieldProps
  extends
    FieldProps,
    Omit<DateInputProps, 'accessibilityLabel' | 'displayText'> {
  /** Offers a button that removes the date. Defaults to `isOptional`. */
  isClearable?: boolean;
}

export function DateField({
  label,
  isOptional,
  hint,
  error,
  isClearable = isOptional,
  ...inputProps
}: DateFieldProps): ReactNode {
  const {t} = useTranslation();
  const {DateInput} = useDeviceServices();
  const {formatDate} = useFormatters();
  const {value, onChange} = inputProps;
  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error}>
      <View
        style={[controlStyles.box, Boolean(error) && controlStyles.invalid]}>
        <View style={styles.input}>
          <DateInput
            accessibilityLabel={label}
            displayText={value ? formatDate(value) : t('common.chooseDate')}
            {...inputProps}
          />
        </View>
        {isClearable && value ? (
          <IconButton
            icon="close"
            label={t('common.clearField', {label})}
            onPress={() => onChange(undefined)}
          />
        ) : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {flex: 1},
});
