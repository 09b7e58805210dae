import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../../shared/components';
import type {RentalFlow} from '../../hooks/useRentalFlow';
import {RentalCard} from '../RentalCard';
import {RentalSelectionFields} from '../selection/RentalSelectionFields';

interface ReturnedRentalsFieldsProps {
  flow: RentalFlow;
  label: string;
  isSingle?: boolean;
}

/** The rental that the flow was opened for, or else the selection of the rentals that end. */
export function ReturnedRentalsFields({
  flow,
  ...fieldProps
}: ReturnedRentalsFieldsProps): ReactNode {
  const {t} = useTranslation();
  const {customerId, returnRentalIds, isRentalFixed} = flow.values.details;
  if (isRentalFixed) {
    const rental = flow.references.openRentals.get(returnRentalIds[0] ?? '');
    return rental ? (
      <RentalCard rental={rental} isStatic />
    ) : (
      <Banner tone="warning" message={t('errors.rental_already_returned')} />
    );
  }
  return (
    <RentalSelectionFields
      {...fieldProps}
      value={{customerId, rentalIds: returnRentalIds}}
      onChange={value =>
        flow.changeDetails({
          customerId: value.customerId,
          returnRentalIds: value.rentalIds,
        })
      }
    />
  );
}
