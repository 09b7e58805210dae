import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {CalendarDate} from '@frondlet/core/dates';
import {
  DateField,
  Pill,
  Row,
  Stack,
  type DateFieldProps,
} from '../../../shared/components';
import {spacing} from '../../../theme';
import {getPeriodEndDate} from '../utils/rentalDates.utils';

const DURATION_UNITS = ['weeks', 'months', 'years'] as const;

interface PlannedReturnFieldProps extends DateFieldProps {
  /** The first day of the period that the shortcuts measure. */
  firstDate: CalendarDate | undefined;
  shortcutPrefix?: string;
}

export function PlannedReturnField({
  firstDate,
  shortcutPrefix = '',
  ...fieldProps
}: PlannedReturnFieldProps): ReactNode {
  const {t} = useTranslation();
  const {value, minimumDate, onChange} = fieldProps;
  const isTooEarly = value && minimumDate && value < minimumDate;
  return (
    <Stack gap="xs">
      <DateField
        error={isTooEarly ? t('rentals.errors.beforeStart') : undefined}
        {...fieldProps}
      />
      <Row isWrapping style={styles.shortcuts}>
        {firstDate &&
          DURATION_UNITS.map(unit => {
            const endDate = getPeriodEndDate(firstDate, {[unit]: 1});
            return (
              <Pill
                key={unit}
                label={shortcutPrefix + t(`rentals.durations.${unit}`)}
                isSelected={value === endDate}
                onPress={() => onChange(endDate)}
              />
            );
          })}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  shortcuts: {rowGap: 0, marginBottom: -spacing.xs},
});
