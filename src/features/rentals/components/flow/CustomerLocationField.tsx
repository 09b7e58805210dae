import {useMemo, type ReactNode} from 'react';
import {useHistory} from '../../../../shared/hooks/data';
import {LocationField} from '../../../location/components/LocationField';
import type {LocationCapture} from '../../../location/hooks/useLocationCapture';
import type {RentalFlow} from '../../hooks/useRentalFlow';
import {sortRentals} from '../../utils/rentalSort.utils';

interface SuggestingFieldProps {
  capture: LocationCapture;
  label?: string;
  customerId: string;
}

interface CustomerLocationFieldProps {
  flow: RentalFlow;
  label?: string;
}

function SuggestingField({
  customerId,
  ...fieldProps
}: SuggestingFieldProps): ReactNode {
  const {documents} = useHistory('rentals', {customerId});
  const locations = useMemo(
    () =>
      sortRentals(
        documents.filter(rental => rental.outSignature),
        {key: 'startDate', order: 'desc'},
      ).map(rental => rental.deliveryLocation),
    [documents],
  );
  return <LocationField {...fieldProps} suggestedLocations={locations} />;
}

/** The flow's address, with the customer's earlier delivery addresses as suggestions. */
export function CustomerLocationField({
  flow,
  label,
}: CustomerLocationFieldProps): ReactNode {
  const {customerId} = flow.values.details;
  const fieldProps = {capture: flow.locationCapture, label};
  return customerId ? (
    <SuggestingField {...fieldProps} customerId={customerId} />
  ) : (
    <LocationField {...fieldProps} />
  );
}
