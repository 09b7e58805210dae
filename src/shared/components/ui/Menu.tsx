import {Children, type ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, radii, spacing, type Tone} from '../../../theme';
import {Box} from '../layout/Box';
import {AppText} from './AppText';
import type {Action} from './Button';
import {Icon, type IconName} from './Icon';
import {IconTile} from './IconTile';
import {Touchable} from './Touchable';

interface MenuGroupProps {
  title?: string;
  children: ReactNode;
}

export interface MenuRowProps extends Action {
  icon: IconName;
  description?: string;
  tone?: Tone;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

export function MenuGroup({title, children}: MenuGroupProps): ReactNode {
  return (
    <Box style={styles.section}>
      {title ? (
        <AppText variant="sectionLabel" headingLevel={2} style={styles.title}>
          {title}
        </AppText>
      ) : null}
      <Box style={styles.group}>
        {Children.toArray(children).map((row, index) => (
          <Box key={index} style={index > 0 && styles.divider}>
            {row}
          </Box>
        ))}
      </Box>
    </Box>
  );
}

export function MenuRow({
  icon,
  label,
  description,
  tone,
  trailing,
  link,
  onPress,
  isDisabled,
  isLoading,
  accessibilityLabel,
}: MenuRowProps): ReactNode {
  const labelColor = tone === 'danger' ? colors.danger : colors.text;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      link={link}
      onPress={() => onPress?.()}
      disabled={isDisabled || isLoading}
      style={styles.row}
      activeStyle={styles.activeRow}>
      <IconTile icon={icon} tone={isDisabled ? 'neutral' : tone} />
      <Box style={styles.text}>
        <AppText
          variant="bodyStrong"
          color={isDisabled ? colors.textSecondary : labelColor}>
          {label}
        </AppText>
        {description ? <AppText variant="hint">{description}</AppText> : null}
      </Box>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        (trailing ?? (!isDisabled && <Icon name="chevron-right" />))
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.sm},
  title: {paddingHorizontal: spacing.xs},
  group: {
    borderRadius: radii.group,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  divider: {borderTopWidth: 1, borderTopColor: colors.border},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    margin: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.tile,
  },
  activeRow: {backgroundColor: colors.page},
  text: {flex: 1},
});
