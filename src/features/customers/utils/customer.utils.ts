import type {Customer} from '@frondlet/core/documents';
import type {RentalSummary} from '../../../services/documents/documents.types';
import {createTextMatcher} from '../../../shared/utils/textIndex.utils';

// At most two separators stand between digits, so " / " ends a number.
const PHONE_NUMBER_PATTERN = /\+?\d(?:[ ()./-]{0,2}\d){6,}/;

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

/** Returns a tel: URL for the first phone number in free text. */
export function createCallUrl(contact: string): string | undefined {
  const phoneNumber = PHONE_NUMBER_PATTERN.exec(contact)?.[0];
  // "(0)" marks a trunk prefix, which is not dialled after a country code.
  return phoneNumber && `tel:${phoneNumber.replace(/\(0\)|[^\d+]/g, '')}`;
}

export function createMailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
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
