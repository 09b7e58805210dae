import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {RouteTarget} from '../../../app/navigation/route.types';
import {AppText, Row, Touchable} from '../../../shared/components';
import {
  joinMetadata,
  type MetadataPart,
} from '../../../shared/utils/metadata.utils';
import {colors, MIN_TARGET_SIZE, radii, spacing} from '../../../theme';

export interface PreviewRowProps {
  title: string;
  metadata: readonly MetadataPart[];
  /** A chip, or a short text. */
  trailing: ReactNode;
  link: RouteTarget;
}

export function PreviewRow({
  title,
  metadata,
  trailing,
  link,
}: PreviewRowProps): ReactNode {
  return (
    <Touchable link={link} style={styles.row} activeStyle={styles.activeRow}>
      <Row>
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        {typeof trailing === 'string' ? (
          <AppText variant="cell">{trailing}</AppText>
        ) : (
          trailing
        )}
      </Row>
      <AppText variant="metadata" numberOfLines={1}>
        {joinMetadata(metadata)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: 2,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
  activeRow: {backgroundColor: colors.page},
  // The height of a chip, so that rows with and without one align across cards.
  title: {flex: 1, lineHeight: 22},
});
