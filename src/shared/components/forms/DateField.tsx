import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';
import type {DateInputProps} from '../../../services/device/device.types';
import {useDeviceServices} from '../../hooks/useDeviceServices';
import {useFormatters} from '../../hooks/useFormatters';
import {Box} from '../layout/Box';
import {memoizeControl} from '../memoizeControl';
import {IconButton} from '../ui/IconButton';
import {controlStyles} from './control.styles';
import {Field, type FieldProps} from './Field';
import {TypedDateField} from './TypedDateField';

export interface DateFieldProps
  extends
    FieldProps,
    Omit<DateInputProps, 'accessibilityLabel' | 'displayText'> {
  /** Offers a button that removes the date. Defaults to `isOptional`. */
  isClearable?: boolean;
}

export const DateField = memoizeControl(function DateFieldView({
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
  const fieldProps = {label, isOptional, hint, error};
  const clearButton =
    isClearable && value ? (
      <IconButton
        icon="close"
        label={t('common.clearField', {label})}
        onPress={() => onChange(undefined)}
      />
    ) : null;

  if (Platform.OS === 'web') {
    return (
      <TypedDateField
        {...fieldProps}
        {...inputProps}
        clearButton={clearButton}
      />
    );
  }
  return (
    <Field {...fieldProps}>
      <Box style={[controlStyles.box, Boolean(error) && controlStyles.invalid]}>
        <Box style={styles.input}>
          <DateInput
            accessibilityLabel={label}
            displayText={value ? formatDate(value) : t('common.chooseDate')}
            {...inputProps}
          />
        </Box>
        {clearButton}
      </Box>
    </Field>
  );
});

const styles = StyleSheet.create({
  input: {flex: 1},
});
