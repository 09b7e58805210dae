import {useState, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import type {CalendarDate} from '@frondlet/core/dates';
import {
  AppText,
  Card,
  ProgressBar,
  Row,
  Stack,
} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useIsDesktop} from '../../../shared/hooks/useIsDesktop';
import {MonthColumns, type MonthSeries} from './MonthColumns';

const CHARACTER_WIDTH = 8;

interface MonthChartProps extends MonthSeries {
  title: string;
  definition: string;
}

function MonthBars({points, axisMaximum, tone}: MonthSeries): ReactNode {
  const {formatMonth} = useFormatters();
  const {fontScale} = useWindowDimensions();
  // One width for every value keeps the tracks equally long.
  const maxLength = Math.max(...points.map(point => point.valueText.length));
  const valueStyle = {minWidth: (maxLength + 1) * CHARACTER_WIDTH * fontScale};
  return (
    <Stack gap="sm" role="list">
      {[...points].reverse().map(({date, value, valueText}) => (
        <Row key={date} accessible role="listitem">
          <AppText variant="hint" style={styles.month}>
            {formatMonth(date)}
          </AppText>
          <Stack isFlexible>
            <ProgressBar fraction={value / axisMaximum} tone={tone} />
          </Stack>
          <AppText variant="label" align="right" style={valueStyle}>
            {valueText}
          </AppText>
        </Row>
      ))}
    </Stack>
  );
}

/** Columns with the selected month's value on desktop; a bar list with every value on a phone. */
export function MonthChart({
  title,
  definition,
  ...series
}: MonthChartProps): ReactNode {
  const {formatMonth} = useFormatters();
  const isDesktop = useIsDesktop();
  const [selectedDate, setSelectedDate] = useState<CalendarDate>();
  const selectedPoint =
    series.points.find(point => point.date === selectedDate) ??
    series.points.at(-1)!;
  return (
    <Card>
      <Stack role="group" aria-label={title}>
        <Row align="baseline">
          <AppText variant="title" headingLevel={3} style={styles.title}>
            {title}
          </AppText>
          {isDesktop && (
            <>
              <AppText variant="hint">
                {formatMonth(selectedPoint.date)}
              </AppText>
              <AppText variant="heading">{selectedPoint.valueText}</AppText>
            </>
          )}
        </Row>
        {isDesktop ? (
          <MonthColumns
            {...series}
            selectedDate={selectedPoint.date}
            onSelect={setSelectedDate}
          />
        ) : (
          <MonthBars {...series} />
        )}
        <AppText variant="metadata">{definition}</AppText>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: {flex: 1},
  month: {minWidth: '22%'},
});
