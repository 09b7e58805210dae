import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Row} from '../../../shared/components';
import {PhotoGallery} from './PhotoGallery';
import {PhotoTile} from './PhotoTile';

// Three tiles fit a card on a screen that is 360 px wide.
const TILE_SIZE = 92;

interface PhotoGridProps {
  photoIds: readonly string[];
  /** Shows the first photo at full width. */
  hasCover?: boolean;
  /** Limits the tiles; the gallery still has every photo. */
  isTileShown?: (index: number) => boolean;
  onRemove?: (photoId: string) => void;
}

/** Thumbnails that open the full-screen gallery. Renders nothing without photos. */
export function PhotoGrid({
  photoIds,
  hasCover,
  isTileShown = () => true,
  onRemove,
}: PhotoGridProps): ReactNode {
  const [openIndex, setOpenIndex] = useState<number>();
  if (photoIds.length === 0) {
    return null;
  }
  return (
    <Row isWrapping>
      {photoIds.map((photoId, index) => {
        const isCover = hasCover && index === 0;
        return (
          isTileShown(index) && (
            <PhotoTile
              key={photoId}
              photoId={photoId}
              index={index}
              photoCount={photoIds.length}
              size={isCover ? 'full' : 'thumbnail'}
              onOpen={() => setOpenIndex(index)}
              onRemove={onRemove && (() => onRemove(photoId))}
              style={isCover ? styles.cover : styles.tile}
            />
          )
        );
      })}
      {openIndex !== undefined && (
        <PhotoGallery
          photoIds={photoIds}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {width: TILE_SIZE, height: TILE_SIZE},
  cover: {width: '100%', aspectRatio: 1},
});
