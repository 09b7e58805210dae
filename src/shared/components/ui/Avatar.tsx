import type {ReactNode} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {colors, radii} from '../../../theme';

interface AvatarProps {
  name: string;
  size?: number;
  isOnPrimary?: boolean;
}

export function getInitials(name: string): string {
  return name
    .split(/\s+/)
    .map(word => Array.from(word)[0] ?? '')
    .filter(initial => /[A-Za-z0-9\u00c0-\uffff]/.test(initial))
    .slice(0, 2)
    .join('')
    .toUpperCase();
}

export function Avatar({name, size = 40, isOnPrimary}: AvatarProps): ReactNode {
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        isOnPrimary && styles.onPrimary,
        {width: size, height: size},
      ]}>
      <Text
        allowFontScaling={false}
        style={[styles.initials, {fontSize: Math.round(size * 0.37)}]}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  onPrimary: {
    borderRadius: radii.tile,
    backgroundColor: colors.onPrimarySurface,
  },
  initials: {fontWeight: '700', color: colors.onPrimary},
});
