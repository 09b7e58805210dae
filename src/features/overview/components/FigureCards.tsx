import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  countDaysBetween,
  getDateInTimeZone,
  type CalendarDate,
} from '@frondlet/core/dates';
import type {RentalRow} from '@frondlet/core/reports';
import {Columns, PlantRatingChip, StatusChip} from '../../../shared/components';
import {useSession, useToday} from '../../../shared/hooks/data';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import type {Figures} from '../hooks/useOverview';
import {FigureCard} from './FigureCard';
import type {PreviewRowProps} from './PreviewRow';

const MIN_CARD_WIDTH = 260;

function describeRental(
  rental: RentalRow,
  trailing: ReactNode,
): PreviewRowProps {
  return {
    title: rental.plantCode,
    metadata: [rental.customerName, rental.speciesName],
    trailing,
    link: {name: 'RentalDetail', params: {rentalId: rental.id}},
  };
}

function useDayFormatter(): (date?: CalendarDate) => string | undefined {
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  const today = useToday();
  return date =>
    date === today ? t('overview.today') : date && formatShortDate(date);
}

export function AttentionCards({figures}: {figures: Figures}): ReactNode {
  const {t} = useTranslation();
  const formatDay = useDayFormatter();
  const today = useToday();
  return (
    <Columns minColumnWidth={MIN_CARD_WIDTH}>
      <FigureCard
        name="overdue"
        figure={figures.overdue}
        describeRow={rental => {
          const count = countDaysBetween(rental.plannedReturnDate!, today);
          return describeRental(
            rental,
            <StatusChip
              tone="danger"
              label={t('overview.overdue.delay', {count})}
            />,
          );
        }}
      />
      <FigureCard
        name="dueThisWeek"
        figure={figures.dueThisWeek}
        describeRow={rental =>
          describeRental(rental, formatDay(rental.plannedReturnDate))
        }
      />
      <FigureCard
        name="poorCondition"
        figure={figures.poorCondition}
        describeRow={plant => ({
          title: plant.code,
          metadata: [
            plant.customerName ?? t(`domain.plantStatus.${plant.status}`),
            plant.speciesName,
          ],
          trailing: plant.plantRating && (
            <PlantRatingChip rating={plant.plantRating} />
          ),
          link: {name: 'PlantDetail', params: {plantId: plant.id}},
        })}
      />
    </Columns>
  );
}

export function ActivityCards({figures}: {figures: Figures}): ReactNode {
  const {t} = useTranslation();
  const formatDay = useDayFormatter();
  const {timeZone} = useSession().organisation;
  return (
    <Columns minColumnWidth={MIN_CARD_WIDTH}>
      <FigureCard
        name="handovers"
        figure={figures.handovers}
        describeRow={rental =>
          describeRental(rental, formatDay(rental.startDate))
        }
      />
      <FigureCard
        name="returns"
        figure={figures.returns}
        describeRow={rental =>
          describeRental(rental, formatDay(rental.returnDate))
        }
      />
      <FigureCard
        name="care"
        figure={figures.care}
        describeRow={entry => ({
          title: entry.plantCode,
          metadata: [t(`domain.careType.${entry.type}`), entry.userName],
          trailing: formatDay(getDateInTimeZone(entry.capturedAt, timeZone)),
          link: {name: 'CareEntryDetail', params: {entryId: entry.id}},
        })}
      />
    </Columns>
  );
}
