import {findDateOverlap} from '../conflicts';
import type {CalendarDate} from '../dates';
import type {Rental} from '../documents';
import {confirmRental, type RentalPeriod} from '../rentals';
import type {RentalCorrection} from './billing.schemas';
import {subtractRange, type DateRange} from './dateRange.utils';

const OPEN_END_DATE = '9999-12-31';

export type CorrectionRefusal =
  | 'not_confirmed'
  | 'not_returned'
  | 'planned_return_before_start'
  | 'return_before_start'
  | 'return_in_future'
  | 'dates_overlap';

export interface CorrectionInput {
  rental: Rental;
  correction: Omit<RentalCorrection, 'reason'>;
  /** The active and returned rentals of the rental's plant. */
  periods: readonly RentalPeriod[];
  today: CalendarDate;
}

export type CorrectionResult =
  | {status: 'ok'; rental: Rental}
  | {status: 'refused'; reason: CorrectionRefusal; overlap?: RentalPeriod};

function getDateRange({
  startDate = '',
  returnDate = OPEN_END_DATE,
}: RentalPeriod): DateRange {
  return [startDate, returnDate];
}

/**
 * Checks only the days that the correction adds, so that an existing overlap can be
 * reduced. A rental may start on the day on which another ends, as it can in the field.
 */
function findAddedOverlap(
  previous: Rental,
  next: Rental,
  periods: readonly RentalPeriod[],
): RentalPeriod | undefined {
  const range = getDateRange(next);
  const overlappingPeriods = periods.filter(period => {
    const [fromDate, toDate] = getDateRange(period);
    return period.id !== next.id && fromDate < range[1] && range[0] < toDate;
  });
  return subtractRange([range], getDateRange(previous))
    .map(([startDate, returnDate]) =>
      findDateOverlap({startDate, returnDate}, overlappingPeriods),
    )
    .find(Boolean);
}

function findTermsRefusal(
  previous: Rental,
  {state, startDate = '', plannedReturnDate = '', returnDate}: Rental,
  today: CalendarDate,
): CorrectionRefusal | undefined {
  if (state !== 'active' && state !== 'returned') {
    return 'not_confirmed';
  }
  if (returnDate && state === 'active') {
    return 'not_returned';
  }
  if (returnDate && returnDate < startDate) {
    return 'return_before_start';
  }
  // A plant that came back before its start date has a stored returnDate in the future.
  if (returnDate && returnDate > today && returnDate !== previous.returnDate) {
    return 'return_in_future';
  }
  return plannedReturnDate < startDate
    ? 'planned_return_before_start'
    : undefined;
}

/** Changes the rate or dates and recomputes amountDue. Signatures and their snapshots stay as signed. */
export function applyRentalCorrection({
  rental: previous,
  correction,
  periods,
  today,
}: CorrectionInput): CorrectionResult {
  const next: Rental = {
    ...previous,
    dailyRate: correction.dailyRate ?? previous.dailyRate,
    startDate: correction.startDate ?? previous.startDate,
    plannedReturnDate:
      correction.plannedReturnDate ?? previous.plannedReturnDate,
    returnDate: correction.returnDate ?? previous.returnDate,
  };
  const reason = findTermsRefusal(previous, next, today);
  if (reason) {
    return {status: 'refused', reason};
  }
  const overlap = findAddedOverlap(previous, next, periods);
  return overlap
    ? {status: 'refused', reason: 'dates_overlap', overlap}
    : {status: 'ok', rental: confirmRental(next)};
}
