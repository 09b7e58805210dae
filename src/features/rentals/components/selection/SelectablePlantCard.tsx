import type {ReactNode} from 'react';
import type {Plant} from '@frondlet/core/documents';
import {Icon, memoizeControl} from '../../../../shared/components';
import type {MetadataPart} from '../../../../shared/utils/metadata.utils';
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

export const SelectablePlantCard = memoizeControl(
  function SelectablePlantCardView({
    plant,
    detail,
    alertTone,
    isChecked,
    onPress,
  }: SelectablePlantCardProps): ReactNode {
    return (
      <PlantCard
        plant={plant}
        detail={detail}
        isChecked={isChecked}
        onPress={onPress}
        trailing={
          alertTone ? (
            <Icon name="alert" color={tones[alertTone].accent} />
          ) : null
        }
      />
    );
  },
);
