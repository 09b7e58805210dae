import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Icon,
  Stack,
  Touchable,
  type IconName,
} from '../../../shared/components';
import {colors, MIN_TARGET_SIZE, spacing} from '../../../theme';

interface ExpandableSectionProps {
  icon: IconName;
  title: string;
  /** Shown while collapsed. */
  summary: string;
  children: ReactNode;
}

/** A collapsed part of a Card, below a divider. */
export function ExpandableSection({
  icon,
  title,
  summary,
  children,
}: ExpandableSectionProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.section}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}>
        <Icon name={icon} color={colors.primary} />
        <View style={styles.text}>
          <AppText variant="label">{title}</AppText>
          {!isExpanded && summary ? (
            <AppText variant="metadata" numberOfLines={1}>
              {summary}
            </AppText>
          ) : null}
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isExpanded && <Stack style={styles.content}>{children}</Stack>}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    marginBottom: -spacing.sm,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TARGET_SIZE,
  },
  text: {flex: 1},
  content: {paddingTop: spacing.xs, paddingBottom: spacing.sm},
});
