import {convertToCalendarDate, convertToLocalDate} from '@frondlet/core/dates';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {clamp} from 'date-fns/clamp';
import type {ReactElement} from 'react';
import {
  Keyboard,
  Platform,
  Pressable,
  StyleSheet,
  Text,
  View,
} from 'react-native';
import {colors, MIN_TARGET_SIZE, spacing, typography} from '../../../theme';
import type {DateInputProps} from '../device.types';

const DEFAULT_MINIMUM_DATE = '1970-01-02';
const DEFAULT_MAXIMUM_DATE = '2100-12-31';

export function DateInput({
  accessibilityLabel,
  value,
  displayText,
  minimumDate = DEFAULT_MINIMUM_DATE,
  maximumDate = DEFAULT_MAXIMUM_DATE,
  onChange,
}: DateInputProps): ReactElement {
  const start = convertToLocalDate(minimumDate);
  // The picker throws when minimumDate is after maximumDate.
  const end =
    maximumDate < minimumDate ? start : convertToLocalDate(maximumDate);
  const pickerProps = {
    mode: 'date',
    value: value ? convertToLocalDate(value) : clamp(new Date(), {start, end}),
    minimumDate: start,
    maximumDate: end,
    onValueChange: (_event: unknown, date: Date) =>
      onChange(convertToCalendarDate(date)),
  } as const;

  function handlePress(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open(pickerProps);
    } else {
      // The compact picker has no empty state, so it appears with an initial date.
      onChange(convertToCalendarDate(pickerProps.value));
    }
  }

  if (Platform.OS === 'ios' && value) {
    return (
      <View style={styles.content}>
        <DateTimePicker
          {...pickerProps}
          accessibilityLabel={accessibilityLabel}
          display="compact"
          accentColor={colors.primary}
        />
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{text: displayText}}
      onPress={handlePress}
      style={({pressed}) => [styles.content, pressed && styles.pressed]}>
      <Text style={[typography.body, !value && styles.placeholder]}>
        {displayText}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.md,
  },
  pressed: {opacity: 0.6},
  placeholder: {color: colors.textSecondary},
});
