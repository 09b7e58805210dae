import {addCalendarDays, type CalendarDate} from '../dates';
import {compareKeys} from '../text';

/** Both ends are included. The range is empty when toDate precedes fromDate. */
export type DateRange = readonly [fromDate: CalendarDate, toDate: CalendarDate];

/** Returns the parts of `ranges` inside fromDate..toDate. */
export function intersectRanges(
  ranges: readonly DateRange[],
  [fromDate, toDate]: DateRange,
): DateRange[] {
  return ranges
    .map(([firstDate, lastDate]): DateRange => [
      firstDate > fromDate ? firstDate : fromDate,
      lastDate < toDate ? lastDate : toDate,
    ])
    .filter(([firstDate, lastDate]) => firstDate <= lastDate);
}

/** Returns the parts of `ranges` outside `removedRange`. */
export function subtractRange(
  ranges: readonly DateRange[],
  removedRange: DateRange,
): DateRange[] {
  const [fromDate, toDate] = removedRange;
  const remainingRanges: DateRange[] = [];
  for (const range of ranges) {
    const [firstDate, lastDate] = range;
    if (intersectRanges([range], removedRange).length === 0) {
      remainingRanges.push(range);
      continue;
    }
    if (firstDate < fromDate) {
      remainingRanges.push([firstDate, addCalendarDays(fromDate, -1)]);
    }
    if (lastDate > toDate) {
      remainingRanges.push([addCalendarDays(toDate, 1), lastDate]);
    }
  }
  return remainingRanges;
}

/** Sorts disjoint ranges and joins the adjacent ones. */
export function mergeRanges(ranges: readonly DateRange[]): DateRange[] {
  const mergedRanges: DateRange[] = [];
  for (const range of [...ranges].sort(([left], [right]) =>
    compareKeys(left, right),
  )) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && addCalendarDays(previousRange[1], 1) === range[0]) {
      mergedRanges.splice(-1, 1, [previousRange[0], range[1]]);
    } else {
      mergedRanges.push(range);
    }
  }
  return mergedRanges;
}
