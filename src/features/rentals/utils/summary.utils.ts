import type {RentalSide, SignatureSnapshot} from '@frondlet/core/documents';
import {sumMoney, type Money} from '@frondlet/core/money';
import {groupItems, type Group} from '../../../shared/utils/group.utils';
import type {FlowLine} from '../flow.types';

const MAX_LISTED_CODE_COUNT = 8;

export function listSnapshots(
  lines: readonly FlowLine[],
  side: RentalSide,
): SignatureSnapshot[] {
  return lines.filter(line => line.side === side).map(line => line.snapshot);
}

/** Groups the plants that differ in code and placement only. */
export function groupSnapshots(
  snapshots: readonly SignatureSnapshot[],
): Group<SignatureSnapshot>[] {
  return groupItems(snapshots, snapshot =>
    [
      snapshot.speciesName,
      snapshot.startDate,
      snapshot.returnDate ?? snapshot.plannedReturnDate,
      snapshot.dailyRate,
      snapshot.plantRating,
      snapshot.potRating,
      snapshot.conditionNote,
    ].join('\0'),
  );
}

/** Returns one line for each placement. */
export function formatPlantCodes(
  snapshots: readonly SignatureSnapshot[],
): string {
  return groupItems(snapshots, ({placement}) => placement)
    .map(group => {
      const codes = group.map(({plantCode}) => plantCode).join(', ');
      return group[0].placement ? `${group[0].placement}: ${codes}` : codes;
    })
    .join('\n');
}

/** Returns undefined while any snapshot lacks the amount. */
export function sumSnapshots(
  snapshots: readonly SignatureSnapshot[],
  fieldName: 'dailyRate' | 'amountDue',
): Money | undefined {
  const amounts = snapshots.flatMap(snapshot => snapshot[fieldName] ?? []);
  return amounts.length > 0 && amounts.length === snapshots.length
    ? sumMoney(amounts)
    : undefined;
}

export function abbreviateList(texts: readonly (string | undefined)[]): string {
  return texts.length > MAX_LISTED_CODE_COUNT
    ? `${texts.slice(0, MAX_LISTED_CODE_COUNT).join(', ')}, …`
    : texts.join(', ');
}
