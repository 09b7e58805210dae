import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, tones, type Tone} from '../../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Omit for a chart bar whose value is stated in adjacent text. */
  accessibilityLabel?: string;
  tone?: Tone;
}

export function ProgressBar({
  fraction,
  accessibilityLabel,
  tone = 'primary',
}: ProgressBarProps): ReactNode {
  const percentage = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <View
      {...(accessibilityLabel
        ? {
            accessible: true,
            role: 'progressbar',
            'aria-label': accessibilityLabel,
            'aria-valuemin': 0,
            'aria-valuemax': 100,
            'aria-valuenow': percentage,
          }
        : {'aria-hidden': true})}
      style={styles.track}>
      <View
        style={[
          styles.fill,
          {width: `${percentage}%`, backgroundColor: tones[tone].accent},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 12,
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colors.skeleton,
  },
  fill: {height: '100%', borderRadius: radii.sm},
});
