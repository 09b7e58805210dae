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
import {AppText, Icon, memoizeControl} from '../../../shared/components';
import {
  useMediaSource,
  type ImageSize,
  type MediaSource,
} from '../../../shared/hooks/data';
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

function SourceImage({
  source,
  size = 'thumbnail',
  resizeMode = 'cover',
  accessibilityLabel,
  isOnDark,
  placeholder,
  style,
}: MediaImageProps & {source: MediaSource}): ReactNode {
  const {t} = useTranslation();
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

/** Offline, the device often has the thumbnail of a photo that was never opened. */
function FullImage(props: MediaImageProps): ReactNode {
  const fullSource = useMediaSource(props.mediaId, 'full');
  const thumbnailSource = useMediaSource(
    fullSource.status === 'unavailable' ? props.mediaId : undefined,
    'thumbnail',
  );
  return (
    <SourceImage
      {...props}
      source={thumbnailSource.uri ? thumbnailSource : fullSource}
    />
  );
}

function Thumbnail(props: MediaImageProps): ReactNode {
  return (
    <SourceImage
      {...props}
      source={useMediaSource(props.mediaId, 'thumbnail')}
    />
  );
}

/** A stored photo or signature image, from this device or the server. */
export const MediaImage = memoizeControl(function MediaImageView(
  props: MediaImageProps,
): ReactNode {
  return props.size === 'full' ? (
    <FullImage {...props} />
  ) : (
    <Thumbnail {...props} />
  );
});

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
