import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Pill, Row} from '../../../shared/components';
import {ExpandableList} from '../../../shared/components/lists/ExpandableList';
import {HistoryStatus} from '../../../shared/components/lists/HistoryStatus';
import type {PlantHistoryResult} from '../../../shared/hooks/data';
import type {TimelineEvent} from '../utils/timeline.utils';
import {TimelineEventRow} from './TimelineEventRow';

const FILTERS = ['all', 'rentals', 'careEntries', 'conditionEntries'] as const;
const INITIAL_EVENT_COUNT = 8;

interface PlantTimelineProps {
  events: readonly TimelineEvent[];
  history: PlantHistoryResult;
}

export function PlantTimeline({
  events,
  history,
}: PlantTimelineProps): ReactNode {
  const {t} = useTranslation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const matchingEvents = events.filter(
    ({collection}) => filter === 'all' || collection === filter,
  );
  const isEmpty = matchingEvents.length === 0;
  const title = t('plants.history.title');
  return (
    <Card title={title}>
      {events.length > 0 && (
        <Row role="radiogroup" aria-label={title} gap="xs" isWrapping>
          {FILTERS.map(option => (
            <Pill
              key={option}
              role="radio"
              label={t(`plants.history.filters.${option}`)}
              isSelected={option === filter}
              onPress={() => setFilter(option)}
            />
          ))}
        </Row>
      )}
      {!isEmpty && (
        <ExpandableList
          key={filter}
          items={matchingEvents}
          initialCount={INITIAL_EVENT_COUNT}
          renderItem={(event, isLast) => (
            <TimelineEventRow event={event} isLast={isLast} />
          )}
        />
      )}
      <HistoryStatus
        history={history}
        emptyText={isEmpty ? t(`plants.history.empty.${filter}`) : undefined}
      />
    </Card>
  );
}
