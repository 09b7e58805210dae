import type {ReactNode} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type {RouteTarget} from '../../../app/navigation/route.types';
import {colors, MIN_TARGET_SIZE, radii, spacing, tones} from '../../../theme';
import {memoizeControl} from '../memoizeControl';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const BUTTON_PALETTES = {
  primary: {
    background: colors.primary,
    active: colors.primaryDark,
    border: colors.transparent,
    text: colors.onPrimary,
  },
  secondary: {
    background: colors.card,
    active: colors.inset,
    border: colors.borderStrong,
    text: colors.text,
  },
  tinted: {
    background: colors.primaryTint,
    active: tones.success.background,
    border: tones.success.background,
    text: colors.primary,
  },
  text: {
    background: colors.transparent,
    active: colors.primaryTint,
    border: colors.transparent,
    text: colors.primary,
  },
  danger: {
    background: colors.danger,
    active: colors.dangerDark,
    border: colors.transparent,
    text: colors.onPrimary,
  },
  dangerOutline: {
    background: colors.card,
    active: tones.danger.background,
    border: colors.borderStrong,
    text: colors.danger,
  },
  disabled: {
    background: colors.skeleton,
    active: colors.skeleton,
    border: colors.transparent,
    text: colors.textOnTint,
  },
} as const;

/** A labelled command or link that a container renders as a button. */
export interface Action {
  label: string;
  icon?: IconName;
  link?: RouteTarget;
  onPress?: () => unknown;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  accessibilityLabel?: string;
}

export interface ButtonProps extends Action {
  variant?: Exclude<keyof typeof BUTTON_PALETTES, 'disabled'>;
  size?: 'regular' | 'compact';
  style?: StyleProp<ViewStyle>;
}

export const Button = memoizeControl(function ButtonView({
  label,
  icon,
  link,
  onPress,
  isDisabled,
  isLoading,
  accessibilityLabel,
  variant = 'primary',
  size = 'regular',
  style,
}: ButtonProps): ReactNode {
  const palette = BUTTON_PALETTES[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      link={link}
      onPress={() => onPress?.()}
      style={[
        styles.button,
        styles[size],
        {backgroundColor: palette.background, borderColor: palette.border},
        style,
      ]}
      activeStyle={{backgroundColor: palette.active}}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={palette.text} />
      ) : (
        icon && <Icon name={icon} size={18} color={palette.text} />
      )}
      <AppText
        variant={size === 'regular' ? 'bodyStrong' : 'label'}
        color={palette.text}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  regular: {minHeight: 48, paddingHorizontal: spacing.lg},
  compact: {minHeight: MIN_TARGET_SIZE, paddingHorizontal: 14},
  label: {flexShrink: 1},
});
