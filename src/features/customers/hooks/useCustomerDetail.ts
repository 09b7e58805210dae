import {useTranslation} from 'react-i18next';
import type {Customer, Plant} from '@frondlet/core/documents';
import type {Action} from '../../../shared/components';
import {
  useHistory,
  type HistoryResult,
  type RentalSummary,
} from '../../../shared/hooks/data';
import {usePlantIndex} from '../../plants/hooks/usePlantIndex';

interface CustomerDetail {
  /** The plants that the customer has now. */
  plants: readonly Plant[];
  rentalHistory: HistoryResult<RentalSummary>;
  /** The last one is the main action. */
  actions: Action[];
}

export function useCustomerDetail(customer: Customer): CustomerDetail {
  const {t} = useTranslation();
  const params = {customerId: customer.id};
  const plants = usePlantIndex(params);
  const actions: Action[] = [];
  if (plants.length > 0) {
    actions.push({
      label: t('navigation.items.RecordCare.label'),
      icon: 'watering-can-outline',
      link: {name: 'RecordCare', params},
    });
  }
  if (!customer.erasedAt) {
    actions.push({
      label: t('navigation.items.RentOut.label'),
      icon: 'truck-delivery-outline',
      link: {name: 'RentOut', params},
    });
  }
  return {plants, rentalHistory: useHistory('rentals', params), actions};
}
