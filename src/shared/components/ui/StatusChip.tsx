import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {radii, tones, type Tone} from '../../../theme';
import {Box} from '../layout/Box';
import {AppText} from './AppText';
import {getBackgroundStyle} from './color.styles';

export interface StatusChipProps {
  label: string;
  tone: Tone;
}

export function StatusChip({label, tone}: StatusChipProps): ReactNode {
  const {background, text, accent} = tones[tone];
  return (
    <Box style={[styles.chip, getBackgroundStyle(background)]}>
      <Box style={[styles.dot, getBackgroundStyle(accent)]} />
      <AppText variant="chip" color={text} numberOfLines={1}>
        {label}
      </AppText>
    </Box>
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
