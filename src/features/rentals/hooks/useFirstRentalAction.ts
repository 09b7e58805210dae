import {useTranslation} from 'react-i18next';
import type {Action} from '../../../shared/components';
import {useCollection} from '../../../shared/hooks/data';

/** Returns the next step towards an organisation's first rental. */
export function useFirstRentalAction(): Action {
  const {t} = useTranslation();
  return useCollection('plants').size > 0
    ? {
        label: t('rentals.rentOut.title'),
        icon: 'truck-delivery-outline',
        link: {name: 'RentOut'},
      }
    : {label: t('plants.add'), icon: 'plus', link: {name: 'PlantCreate'}};
}
