import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, tones, type Tone} from '../../../theme';
import {AppText} from './AppText';

export interface StatusChipProps {
  label: string;
  tone: Tone;
}

export function StatusChip({label, tone}: StatusChipProps): ReactNode {
  const {background, text, accent} = tones[tone];
  return (
    <View style={[styles.chip, {backgroundColor: background}]}>
      <View style={[styles.dot, {backgroundColor: accent}]} />
      <AppText variant="chip" color={text} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingVertical: 3,
    paddingHorizontal: 7,
    borderRadius: radii.pill,
  },
  dot: {width: 6, height: 6, borderRadius: radii.pill},
});
