import {useMemo, type ReactNode} from 'react';
import type {Plant} from '@frondlet/core/documents';
import {Icon} from '../../../../shared/components';
import {useStableCallback} from '../../../../shared/hooks/useStableCallback';
import {
  joinMetadata,
  type MetadataPart,
} from '../../../../shared/utils/metadata.utils';
import {tones} from '../../../../theme';
import {PlantCard} from '../../../plants/components/PlantCard';

export interface PlantDescription {
  detail: MetadataPart[];
  /** Marks a plant whose detail starts with a warning. An icon leaves room for a long code. */
  alertTone?: 'warning' | 'danger';
}

interface SelectablePlantCardProps extends PlantDescription {
  plant: Plant;
  isChecked?: boolean;
  onPress: () => void;
}

/** A tick renders the whole checklist, so an unchanged card reuses its element. */
export function SelectablePlantCard({
  plant,
  detail,
  alertTone,
  isChecked,
  onPress,
}: SelectablePlantCardProps): ReactNode {
  const detailText = joinMetadata(detail);
  const handlePress = useStableCallback(onPress);
  return useMemo(
    () => (
      <PlantCard
        plant={plant}
        metadata={[]}
        detail={[detailText]}
        isChecked={isChecked}
        onPress={handlePress}
        trailing={
          alertTone ? (
            <Icon name="alert" color={tones[alertTone].accent} />
          ) : null
        }
      />
    ),
    [plant, detailText, alertTone, isChecked, handlePress],
  );
}
