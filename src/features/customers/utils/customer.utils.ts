import type {Customer} from '@frondlet/core/documents';
import type {RentalSummary} from '../../../services/documents/documents.types';
import {createTextMatcher} from '../../../shared/utils/textIndex.utils';

export const matchCustomer = createTextMatcher((customer: Customer) => [
  customer.name,
  customer.contact,
  customer.email,
  customer.billingAddress,
]);

export function getCustomerName(customer: Customer): string {
  return customer.name;
}

/** Returns the billing address on one line. */
export function formatAddressLine({
  billingAddress,
}: Customer): string | undefined {
  return billingAddress?.replace(/[\r\n]+/g, ', ');
}

export function countActiveRentalsByCustomer(
  openRentals: ReadonlyMap<string, RentalSummary>,
): Map<string, number> {
  const counts = new Map<string, number>();
  openRentals.forEach(({state, customerId}) => {
    if (state === 'active' && customerId) {
      counts.set(customerId, (counts.get(customerId) ?? 0) + 1);
    }
  });
  return counts;
}
