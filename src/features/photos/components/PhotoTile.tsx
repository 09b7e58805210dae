import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {Icon, Touchable} from '../../../shared/components';
import {useMediaSource, type ImageSize} from '../../../shared/hooks/data';
import {joinMetadata} from '../../../shared/utils/metadata.utils';
import {colors, MIN_TARGET_SIZE, radii, spacing, tones} from '../../../theme';
import {MediaImage} from './MediaImage';

const UPLOAD_BADGES = {
  pending: {icon: 'cloud-upload-outline', ...tones.warning},
  failed: {icon: 'cloud-alert-outline', ...tones.danger},
} as const;

interface PhotoTileProps {
  photoId: string;
  index: number;
  photoCount: number;
  size: ImageSize;
  onOpen: () => void;
  onRemove?: () => void;
  style: StyleProp<ViewStyle>;
}

export function PhotoTile({
  photoId,
  index,
  photoCount,
  size,
  onOpen,
  onRemove,
  style,
}: PhotoTileProps): ReactNode {
  const {t} = useTranslation();
  const source = useMediaSource(photoId, size);
  // A photo in a form is not queued for upload until its record is saved.
  const uploadState =
    onRemove || source.uploadState === 'uploaded'
      ? undefined
      : source.uploadState;
  const badge = uploadState && UPLOAD_BADGES[uploadState];
  return (
    <View style={style}>
      <Touchable
        aria-label={joinMetadata([
          t('photos.position', {number: index + 1, total: photoCount}),
          uploadState && t(`photos.uploadState.${uploadState}`),
          source.status === 'awaited' && t('photos.awaited.thumbnail'),
        ])}
        onPress={onOpen}
        style={styles.photo}>
        <MediaImage mediaId={photoId} size={size} style={styles.photo} />
        {badge && (
          <View
            style={[
              styles.badge,
              styles.uploadBadge,
              {backgroundColor: badge.background},
            ]}>
            <Icon name={badge.icon} size={15} color={badge.text} />
          </View>
        )}
      </Touchable>
      {onRemove && (
        <Touchable
          aria-label={t('photos.remove', {number: index + 1})}
          onPress={onRemove}
          style={styles.removeButton}>
          <View style={styles.badge}>
            <Icon name="close" size={16} color={colors.onPrimary} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: {flex: 1, borderRadius: radii.card},
  badge: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    margin: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.mediaScrim,
  },
  uploadBadge: {position: 'absolute', right: 0, bottom: 0},
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    borderRadius: radii.card,
  },
});
