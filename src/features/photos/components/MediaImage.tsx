import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActivityIndicator,
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {AppText, Icon} from '../../../shared/components';
import {useMediaSource, type ImageSize} from '../../../shared/hooks/data';
import {colors, spacing} from '../../../theme';

const MISSING_IMAGE_ICONS = {
  awaited: 'cloud-clock-outline',
  unavailable: 'cloud-off-outline',
} as const;

interface MediaImageProps {
  mediaId: string;
  size?: ImageSize;
  resizeMode?: 'cover' | 'contain';
  /** Omit when the enclosing control names the image. */
  accessibilityLabel?: string;
  isOnDark?: boolean;
  /** Replaces the explanation that is shown while there is no image. */
  placeholder?: ReactNode;
  /** Sets the dimensions. */
  style: StyleProp<ViewStyle>;
}

/** A stored photo or signature image, from this device or the server. */
export function MediaImage({
  mediaId,
  size = 'thumbnail',
  resizeMode = 'cover',
  accessibilityLabel,
  isOnDark,
  placeholder,
  style,
}: MediaImageProps): ReactNode {
  const {t} = useTranslation();
  const requestedSource = useMediaSource(mediaId, size);
  // Offline, the device often has the thumbnail of a photo that was never opened.
  const thumbnailSource = useMediaSource(
    size === 'full' && requestedSource.status === 'unavailable'
      ? mediaId
      : undefined,
    'thumbnail',
  );
  const source = thumbnailSource.uri ? thumbnailSource : requestedSource;
  const contentColor = isOnDark ? colors.onPrimary : colors.textOnTint;
  const isFullSize = size === 'full';

  function renderContent(): ReactNode {
    if (source.status === 'ready') {
      return (
        <Image
          source={{uri: source.uri}}
          resizeMode={resizeMode}
          resizeMethod="resize"
          accessible={Boolean(accessibilityLabel)}
          aria-label={accessibilityLabel}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      );
    }
    if (placeholder) {
      return placeholder;
    }
    if (source.status === 'loading') {
      return (
        isFullSize && (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={contentColor}
          />
        )
      );
    }
    return (
      <>
        <Icon
          name={MISSING_IMAGE_ICONS[source.status]}
          size={isFullSize ? 40 : 22}
          color={contentColor}
        />
        <AppText
          variant={isFullSize ? 'hint' : 'metadata'}
          color={contentColor}
          align="center"
          style={styles.explanation}>
          {t(`photos.${source.status}.${size}`)}
        </AppText>
      </>
    );
  }

  return (
    <View style={[styles.frame, !isOnDark && styles.lightFrame, style]}>
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    overflow: 'hidden',
  },
  lightFrame: {backgroundColor: colors.inset},
  explanation: {maxWidth: 280, paddingHorizontal: spacing.xs},
});
