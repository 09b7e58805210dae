import {normalizeName} from '../text';

/** Two customers are the same when name and billing address match, ignoring case and spacing. */
export function createCustomerIdentity({
  name = '',
  billingAddress = '',
}: {
  name?: string;
  billingAddress?: string;
}): string {
  return `${normalizeName(name)}\n${normalizeName(billingAddress)}`;
}
