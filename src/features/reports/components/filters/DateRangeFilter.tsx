import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import type {CalendarDate} from '@frondlet/core/dates';
import {calendarDateSchema} from '@frondlet/core/documents';
import {
  Button,
  Columns,
  DateField,
  Pill,
  Row,
} from '../../../../shared/components';
import {useToday} from '../../../../shared/hooks/data';
import {useFormatters} from '../../../../shared/hooks/useFormatters';
import {spacing} from '../../../../theme';
import {useTableParams} from '../../hooks/useTableParams';
import {listDatePresets} from '../../utils/datePresets.utils';
import {FilterMenu} from './FilterMenu';

interface DateRangeFilterProps {
  label: string;
  /** The URL parameters of the inclusive bounds. */
  fromName?: string;
  toName?: string;
}

export function DateRangeFilter({
  label,
  fromName = 'fromDate',
  toName = 'toDate',
}: DateRangeFilterProps): ReactNode {
  const {t} = useTranslation();
  const {formatDate, formatShortDate} = useFormatters();
  const [params, changeParams] = useTableParams();
  const presets = listDatePresets(useToday());
  const fromDate = calendarDateSchema.safeParse(params[fromName]).data;
  const toDate = calendarDateSchema.safeParse(params[toName]).data;
  const currentPreset = presets.find(
    preset => preset.fromDate === fromDate && preset.toDate === toDate,
  );

  function formatRange(): string | undefined {
    if (currentPreset) {
      return t(`reports.filters.presets.${currentPreset.name}`);
    }
    if (fromDate && toDate) {
      const isSameYear = toDate.startsWith(fromDate.slice(0, 4));
      return `${(isSameYear ? formatShortDate : formatDate)(fromDate)} – ${formatDate(toDate)}`;
    }
    const date = fromDate ?? toDate;
    return (
      date &&
      t(`reports.filters.${fromDate ? 'since' : 'until'}`, {
        date: formatDate(date),
      })
    );
  }

  function renderContent(
    closeMenu: () => void,
    applyParams: typeof changeParams,
  ): ReactNode {
    function applyRange(from?: CalendarDate, to?: CalendarDate): void {
      applyParams({[fromName]: from, [toName]: to});
    }
    return (
      <ScrollView contentContainerStyle={styles.content}>
        <Row isWrapping gap="xs">
          {presets.map(preset => (
            <Pill
              key={preset.name}
              label={t(`reports.filters.presets.${preset.name}`)}
              isSelected={preset === currentPreset}
              onPress={() => applyRange(preset.fromDate, preset.toDate)}
            />
          ))}
        </Row>
        <Columns minColumnWidth={150} gap="md">
          <DateField
            label={t('reports.filters.fromDate')}
            value={fromDate}
            onChange={date => changeParams({[fromName]: date})}
          />
          <DateField
            label={t('reports.filters.toDate')}
            value={toDate}
            onChange={date => changeParams({[toName]: date})}
          />
        </Columns>
        <Row justify="flex-end">
          <Button
            variant="secondary"
            size="compact"
            label={t('common.reset')}
            onPress={() => applyRange()}
          />
          <Button size="compact" label={t('common.done')} onPress={closeMenu} />
        </Row>
      </ScrollView>
    );
  }

  return (
    <FilterMenu
      label={label}
      valueText={formatRange()}
      width={380}
      renderContent={renderContent}
    />
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, padding: spacing.lg},
});
