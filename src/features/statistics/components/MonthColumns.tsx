import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CalendarDate} from '@frondlet/core/dates';
import {AppText, Row, Touchable} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {
  colors,
  radii,
  spacing,
  tones,
  typography,
  type Tone,
} from '../../../theme';
import type {MonthPoint} from '../statistics.types';

const PLOT_HEIGHT = 104;
const AXIS_FRACTIONS = [1, 0.5, 0];

export interface MonthSeries {
  /** Oldest first. */
  points: readonly MonthPoint[];
  axisMaximum: number;
  formatAxisValue: (value: number) => string;
  tone: Tone;
}

interface MonthColumnsProps extends MonthSeries {
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

export function MonthColumns({
  points,
  axisMaximum,
  formatAxisValue,
  tone,
  selectedDate,
  onSelect,
}: MonthColumnsProps): ReactNode {
  const {t} = useTranslation();
  const {formatMonth, formatMonthName} = useFormatters();
  return (
    <Row align="flex-start">
      <View aria-hidden style={styles.axis}>
        {AXIS_FRACTIONS.map(fraction => (
          <AppText key={fraction} variant="metadata" align="right">
            {formatAxisValue(fraction * axisMaximum)}
          </AppText>
        ))}
      </View>
      <View style={styles.columns}>
        {points.map(({date, value, valueText}, index) => {
          const year = date.slice(0, 4);
          const isSelected = date === selectedDate;
          const selectMonth = (): void => onSelect(date);
          return (
            <Touchable
              key={date}
              aria-label={t('statistics.labelledValue', {
                label: formatMonth(date),
                value: valueText,
              })}
              onPress={selectMonth}
              onHoverIn={selectMonth}
              onFocus={selectMonth}
              style={[styles.column, isSelected && styles.selectedColumn]}>
              <View style={styles.plot}>
                <View style={styles.gridLine} />
                <View
                  style={[
                    styles.bar,
                    {
                      height: `${(100 * value) / axisMaximum}%`,
                      backgroundColor: tones[tone].accent,
                    },
                  ]}
                />
              </View>
              <AppText
                variant={isSelected ? 'chip' : 'metadata'}
                align="center"
                numberOfLines={1}>
                {formatMonthName(date)}
              </AppText>
              {!points[index - 1]?.date.startsWith(year) && (
                <AppText
                  variant="metadata"
                  color={colors.textOnTint}
                  align="center">
                  {year}
                </AppText>
              )}
            </Touchable>
          );
        })}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  axis: {
    justifyContent: 'space-between',
    minWidth: 40,
    height: PLOT_HEIGHT + typography.metadata.lineHeight,
    marginTop: -typography.metadata.lineHeight / 2,
  },
  columns: {flex: 1, flexDirection: 'row'},
  column: {flex: 1, borderRadius: radii.xs},
  selectedColumn: {backgroundColor: colors.inset},
  plot: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    height: PLOT_HEIGHT,
    marginBottom: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    borderBottomWidth: 1,
    borderBottomColor: colors.borderStrong,
  },
  gridLine: {
    position: 'absolute',
    top: '50%',
    width: '100%',
    height: 1,
    backgroundColor: colors.border,
  },
  bar: {
    width: '56%',
    borderTopLeftRadius: radii.xs,
    borderTopRightRadius: radii.xs,
  },
});
