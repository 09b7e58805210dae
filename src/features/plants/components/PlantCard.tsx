import {memo, type ReactNode} from 'react';
import type {Plant} from '@frondlet/core/documents';
import {ListCard, PlantStatusChip} from '../../../shared/components';
import {useDocument} from '../../../shared/hooks/data';
import type {MetadataPart} from '../../../shared/utils/metadata.utils';
import {PlantThumbnail} from './PlantThumbnail';

interface PlantCardProps {
  plant: Plant;
  /** Replaces the link to the plant's page. */
  onPress?: () => void;
  /** When defined, the card is a checkbox that `onPress` toggles. */
  isChecked?: boolean;
  /** Replaces the current customer after the species. */
  metadata?: MetadataPart[];
  /** A further line; the card is then LIST_CARD_HEIGHTS.threeLines high. */
  detail?: MetadataPart[];
  /** Replaces the status chip; null removes it. */
  trailing?: ReactNode;
}

export const PlantCard = memo(function PlantListCard({
  plant,
  onPress,
  isChecked,
  metadata,
  detail,
  trailing = <PlantStatusChip status={plant.status} />,
}: PlantCardProps): ReactNode {
  const species = useDocument('species', plant.speciesId);
  const rental = useDocument('openRentals', plant.currentRentalId);
  const customer = useDocument('customers', rental?.customerId);
  return (
    <ListCard
      leading={<PlantThumbnail plant={plant} />}
      title={plant.code}
      metadata={[species?.commonName, ...(metadata ?? [customer?.name])]}
      detail={detail}
      trailing={trailing}
      isChecked={isChecked}
      onPress={onPress}
      link={
        onPress ? undefined : {name: 'PlantDetail', params: {plantId: plant.id}}
      }
    />
  );
});
