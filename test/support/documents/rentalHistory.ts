import type {CalendarDate} from '@frondlet/core/dates';
import {buildHandover, buildReturn} from './documentBuilders';
import {createRentalItems} from './pushItems';
import type {buildStock} from './stock';

/** Appends a rental to stock.items, signed at 10:00 UTC on startDate. Without returnDate it stays active. */
export function addRentalPeriod(
  stock: ReturnType<typeof buildStock>,
  code: string,
  startDate: CalendarDate,
  returnDate?: CalendarDate,
  dailyRate = '2.50',
): void {
  const handover = buildHandover({
    plantId: stock.getPlantId(code),
    customerId: stock.customer.id,
    signedAt: `${startDate}T10:00:00.000Z`,
    startDate,
    plannedReturnDate: startDate,
    dailyRate,
  });
  stock.items.push(...createRentalItems(handover));
  if (returnDate) {
    const returnedAt = `${returnDate}T11:00:00.000Z`;
    stock.items.push(
      ...createRentalItems(buildReturn(handover.rental, {returnedAt})),
    );
  }
}
