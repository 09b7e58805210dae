import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {colors, MIN_TARGET_SIZE, radii, spacing} from '../../../theme';
import {Box} from '../layout/Box';
import {memoizeControl} from '../memoizeControl';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface PillProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  role?: 'radio' | 'checkbox' | 'button';
  accessibilityLabel?: string;
  isSelected?: boolean;
  onPress: () => void;
}

export const Pill = memoizeControl(function PillView({
  label,
  icon,
  trailingIcon,
  role = 'button',
  accessibilityLabel,
  isSelected = false,
  onPress,
}: PillProps): ReactNode {
  const contentColor = isSelected ? colors.onPrimary : colors.textOnTint;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}>
      <Box style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={contentColor} />}
        <AppText
          variant="label"
          color={contentColor}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && (
          <Icon name={trailingIcon} size={16} color={contentColor} />
        )}
      </Box>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: 280,
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingVertical: 7,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
  label: {flexShrink: 1},
});
