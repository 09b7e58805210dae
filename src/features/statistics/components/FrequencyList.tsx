import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, CardList, SortField, Stack} from '../../../shared/components';
import type {Statistics} from '../hooks/useStatistics';
import {FREQUENCY_ROW_HEIGHT, FrequencyRow} from './FrequencyRow';

interface FrequencyListProps {
  statistics: Statistics;
  /** Scrolls with the list, above its title. */
  header?: ReactNode;
}

export function FrequencyList({
  statistics,
  header,
}: FrequencyListProps): ReactNode {
  const {t} = useTranslation();
  const {view, items, maxRentalCount, sort, changeSort} = statistics;
  const subject = view === 'species' ? 'species' : 'plants';
  return (
    <CardList
      key={subject}
      items={items}
      getItemKey={item => item.id}
      itemHeight={FREQUENCY_ROW_HEIGHT}
      itemGap={0}
      renderItem={item => (
        <FrequencyRow item={item} maxRentalCount={maxRentalCount} />
      )}
      header={
        <>
          {header}
          <Stack gap="xs">
            <AppText variant="title" headingLevel={2}>
              {t('statistics.frequency.title')}
            </AppText>
            <AppText variant="hint">
              {t(`statistics.frequency.${subject}.definition`)}
            </AppText>
          </Stack>
          <SortField
            options={[
              {
                value: 'rentalCount',
                label: t('statistics.frequency.sortByCount'),
              },
              {
                value: 'name',
                label: t(`statistics.frequency.${subject}.sortByName`),
              },
            ]}
            value={sort}
            onChange={changeSort}
          />
        </>
      }
    />
  );
}
