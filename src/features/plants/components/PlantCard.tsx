import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Plant} from '@frondlet/core/documents';
import {
  AppText,
  CodeText,
  ListCard,
  PlantStatusChip,
} from '../../../shared/components';
import {useDocument} from '../../../shared/hooks/data';
import type {MetadataPart} from '../../../shared/utils/metadata.utils';
import {PlantThumbnail} from './PlantThumbnail';

interface PlantCardProps {
  plant: Plant;
  /** Replaces the link to the plant's page. */
  onPress?: () => void;
  /** When defined, the card is a checkbox that `onPress` toggles. */
  isChecked?: boolean;
  /** Follows the species. */
  metadata?: MetadataPart[];
  /** Replaces the current customer on the third line. */
  detail?: MetadataPart[];
  /** Replaces the status chip; null removes it. */
  trailing?: ReactNode;
  showsRentalCount?: boolean;
}

export const PlantCard = memo(function PlantListCard({
  plant,
  onPress,
  isChecked,
  metadata = [],
  detail,
  trailing = <PlantStatusChip status={plant.status} />,
  showsRentalCount,
}: PlantCardProps): ReactNode {
  const {t} = useTranslation();
  const species = useDocument('species', plant.speciesId);
  const rental = useDocument('openRentals', plant.currentRentalId);
  const customer = useDocument('customers', rental?.customerId);
  return (
    <ListCard
      leading={<PlantThumbnail plant={plant} />}
      title={<CodeText code={plant.code} />}
      metadata={[species?.commonName, ...metadata]}
      detail={detail ?? [customer?.name]}
      trailing={
        showsRentalCount ? (
          <>
            {trailing}
            <AppText variant="metadata">
              {t('domain.rentalCount', {count: plant.rentalCount})}
            </AppText>
          </>
        ) : (
          trailing
        )
      }
      isChecked={isChecked}
      onPress={onPress}
      link={
        onPress ? undefined : {name: 'PlantDetail', params: {plantId: plant.id}}
      }
    />
  );
});
