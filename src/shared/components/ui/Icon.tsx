import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {memo, type ReactNode} from 'react';
import {Platform, StyleSheet, unstable_createElement} from 'react-native';
import {colors} from '../../../theme';
import {createStyleLookup} from '../../utils/style.utils';
import {getColorStyle} from './color.styles';

const getSizeStyle = createStyleLookup('fontSize', [16, 18, 20, 21, 22, 24]);

/** Write icon names as whole string literals: the browser font is subset to those in src/. */
export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** In a browser it is a plain element, for the same reason as Box. */
export const Icon = memo(function GlyphIcon({
  name,
  size = 20,
  color = colors.textSecondary,
}: IconProps): ReactNode {
  return Platform.OS === 'web' ? (
    unstable_createElement('div', {
      'aria-hidden': true,
      style: [styles.glyph, getSizeStyle(size), getColorStyle(color)],
      children: String.fromCodePoint(glyphMap[name]),
    })
  ) : (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />
  );
});

const styles = StyleSheet.create({
  glyph: {
    flexShrink: 0,
    fontFamily: 'MaterialDesignIcons',
    textAlign: 'left',
    userSelect: 'none',
  },
});
