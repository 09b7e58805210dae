import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollViewInstance,
} from 'react-native';
import {IconButton} from '../../../shared/components';
import {colors, radii, spacing} from '../../../theme';
import {MediaImage} from './MediaImage';
import {MediaModal} from './MediaModal';

const KEY_OFFSETS: Record<string, number> = {ArrowLeft: -1, ArrowRight: 1};

interface PhotoGalleryProps {
  photoIds: readonly string[];
  initialIndex: number;
  onClose: () => void;
}

export function PhotoGallery({
  photoIds,
  initialIndex,
  onClose,
}: PhotoGalleryProps): ReactNode {
  const {t} = useTranslation();
  const {width} = useWindowDimensions();
  const pagerRef = useRef<ScrollViewInstance>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const total = photoIds.length;

  function showPhotoAtOffset(offset: number): void {
    const index = (currentIndex + offset + total) % total;
    setCurrentIndex(index);
    pagerRef.current?.scrollTo({x: index * width, animated: false});
  }

  return (
    <MediaModal
      accessibilityLabel={t('photos.gallery.label')}
      title={t('photos.position', {number: currentIndex + 1, total})}
      onClose={onClose}
      onKeyDown={event => {
        const offset = KEY_OFFSETS[event.nativeEvent.key];
        if (offset) {
          event.preventDefault();
          showPhotoAtOffset(offset);
        }
      }}>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onContentSizeChange={() => showPhotoAtOffset(0)}
        onScroll={({nativeEvent: {contentOffset}}) =>
          setCurrentIndex(Math.round(contentOffset.x / width))
        }>
        {photoIds.map((photoId, index) => (
          <View key={photoId} style={[styles.page, {width}]}>
            {/* Only the adjacent photos are downloaded in advance. */}
            {Math.abs(index - currentIndex) <= 1 && (
              <MediaImage
                mediaId={photoId}
                size="full"
                resizeMode="contain"
                isOnDark
                accessibilityLabel={t('photos.position', {
                  number: index + 1,
                  total,
                })}
                style={styles.photo}
              />
            )}
          </View>
        ))}
      </ScrollView>
      {total > 1 && (
        <>
          <View style={[styles.arrow, styles.previousArrow]}>
            <IconButton
              icon="chevron-left"
              label={t('photos.gallery.previous')}
              isOnDark
              onPress={() => showPhotoAtOffset(-1)}
            />
          </View>
          <View style={[styles.arrow, styles.nextArrow]}>
            <IconButton
              icon="chevron-right"
              label={t('photos.gallery.next')}
              isOnDark
              onPress={() => showPhotoAtOffset(1)}
            />
          </View>
        </>
      )}
    </MediaModal>
  );
}

const styles = StyleSheet.create({
  page: {height: '100%'},
  photo: {flex: 1},
  arrow: {
    position: 'absolute',
    top: '50%',
    borderRadius: radii.card,
    backgroundColor: colors.mediaScrim,
  },
  previousArrow: {left: spacing.sm},
  nextArrow: {right: spacing.sm},
});
