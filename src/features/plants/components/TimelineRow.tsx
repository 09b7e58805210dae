import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Instant} from '@frondlet/core/dates';
import type {RouteTarget} from '../../../app/navigation/route.types';
import {
  AppText,
  Icon,
  IconTile,
  Touchable,
  type IconName,
} from '../../../shared/components';
import {useDocument} from '../../../shared/hooks/data';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinMetadata} from '../../../shared/utils/metadata.utils';
import {colors, radii, spacing, type Tone} from '../../../theme';

const MARKER_SIZE = 36;

interface TimelineRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  time: Instant;
  userId: string | undefined;
  photoCount: number;
  description: string | undefined;
  link: RouteTarget;
  isLast: boolean;
  /** Chips. */
  children?: ReactNode;
}

export function TimelineRow({
  icon,
  tone,
  title,
  time,
  userId,
  photoCount,
  description,
  link,
  isLast,
  children,
}: TimelineRowProps): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const author = useDocument('users', userId);
  return (
    <Touchable link={link} style={styles.row} activeStyle={styles.activeRow}>
      <View style={styles.marker}>
        <IconTile icon={icon} tone={tone} size={MARKER_SIZE} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={styles.content}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="metadata" numberOfLines={2}>
          {joinMetadata([
            formatDateTime(time),
            author?.displayName,
            photoCount > 0 && t('photos.count', {count: photoCount}),
          ])}
        </AppText>
        {description ? (
          <AppText variant="cell" numberOfLines={2}>
            {description}
          </AppText>
        ) : null}
        {children ? <View style={styles.chips}>{children}</View> : null}
      </View>
      <View style={styles.chevron}>
        <Icon name="chevron-right" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    marginHorizontal: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.tile,
  },
  activeRow: {backgroundColor: colors.page},
  marker: {alignItems: 'center', gap: spacing.xs, marginRight: spacing.md},
  connector: {
    flex: 1,
    width: 2,
    marginBottom: -spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: {flex: 1, gap: 2},
  chips: {flexDirection: 'row', marginTop: 2},
  chevron: {height: MARKER_SIZE, justifyContent: 'center'},
});
