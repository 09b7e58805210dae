import type {Customer} from '@frondlet/core/documents';

/** Returns the billing address on one line. */
export function formatAddressLine({
  billingAddress,
}: Customer): string | undefined {
  return billingAddress?.replace(/[\r\n]+/g, ', ');
}
