import type {ReactNode} from 'react';
import type {Plant} from '@frondlet/core/documents';
import {IconTile} from '../../../shared/components';
import {radii} from '../../../theme';
import {MediaImage} from '../../photos/components/MediaImage';

interface PlantThumbnailProps {
  plant: Pick<Plant, 'photoIds'> | undefined;
  size?: number;
}

/** The plant's first photo, or a leaf tile while there is none. */
export function PlantThumbnail({
  plant,
  size = 40,
}: PlantThumbnailProps): ReactNode {
  const photoId = plant?.photoIds[0];
  const tile = <IconTile icon="sprout-outline" size={size} />;
  return photoId ? (
    <MediaImage
      mediaId={photoId}
      placeholder={tile}
      style={{width: size, height: size, borderRadius: radii.card}}
    />
  ) : (
    tile
  );
}
