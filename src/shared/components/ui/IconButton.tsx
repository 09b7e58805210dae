import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {colors, MIN_TARGET_SIZE, radii} from '../../../theme';
import {memoizeControl} from '../memoizeControl';
import type {Action} from './Button';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps extends Pick<
  Action,
  'label' | 'link' | 'onPress' | 'isDisabled'
> {
  icon: IconName;
  /** For primary and media surfaces. */
  isOnDark?: boolean;
}

export const IconButton = memoizeControl(function IconButtonView({
  icon,
  label,
  link,
  onPress,
  isDisabled,
  isOnDark,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      link={link}
      onPress={() => onPress?.()}
      style={[styles.button, isDisabled && styles.disabled]}
      activeStyle={isOnDark ? styles.activeOnDark : styles.active}>
      <Icon
        name={icon}
        size={22}
        color={isOnDark ? colors.onPrimary : colors.textOnTint}
      />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  active: {backgroundColor: colors.inset},
  activeOnDark: {backgroundColor: colors.onPrimarySurface},
  disabled: {opacity: 0.35},
});
