import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {memo, type ReactNode} from 'react';
import {colors} from '../../../theme';

/** Write icon names as whole string literals: the browser font is subset to those in src/. */
export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

export const Icon = memo(function GlyphIcon({
  name,
  size = 20,
  color = colors.textSecondary,
}: IconProps): ReactNode {
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />
  );
});
