import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MIN_TARGET_SIZE} from '../../../theme';
import {useDeviceServices} from '../../hooks/useDeviceServices';
import {useFormatters} from '../../hooks/useFormatters';
import {Icon} from '../ui/Icon';
import type {DateFieldProps} from './DateField';
import {TextField} from './TextField';

const EXAMPLE_DATE = '2027-12-31';

interface TypedDateFieldProps extends Omit<DateFieldProps, 'isClearable'> {
  clearButton: ReactNode;
}

/** DateField in a browser, whose own date input follows the browser's language instead of the app's. */
export function TypedDateField({
  value,
  minimumDate,
  maximumDate,
  onChange,
  clearButton,
  error,
  ...fieldProps
}: TypedDateFieldProps): ReactNode {
  const {t} = useTranslation();
  const {DateInput} = useDeviceServices();
  const {formatDate, formatNumericDate, parseDate} = useFormatters();
  const [typedText, setTypedText] = useState('');
  const [isTyping, setIsTyping] = useState(false);
  const isInvalid = !value && typedText.trim() !== '' && !parseDate(typedText);
  const valueText = value ? formatDate(value) : '';

  function handleChangeText(text: string): void {
    setTypedText(text);
    setIsTyping(true);
    onChange(parseDate(text));
  }

  return (
    <TextField
      {...fieldProps}
      autoComplete="off"
      placeholder={formatNumericDate(EXAMPLE_DATE)
        .replace('31', t('common.dateParts.day'))
        .replace('12', t('common.dateParts.month'))
        .replace('2027', t('common.dateParts.year'))}
      value={isTyping || isInvalid ? typedText : valueText}
      error={
        isInvalid && !isTyping ? t('validation.reasons.invalidDate') : error
      }
      onChangeText={handleChangeText}
      onBlur={() => setIsTyping(false)}
      trailing={
        <>
          <View style={styles.picker}>
            <Icon name="calendar-range" />
            <DateInput
              accessibilityLabel={t('common.chooseDate')}
              displayText={valueText}
              value={value}
              minimumDate={minimumDate}
              maximumDate={maximumDate}
              onChange={date => {
                setTypedText('');
                onChange(date);
              }}
            />
          </View>
          {clearButton}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  picker: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
