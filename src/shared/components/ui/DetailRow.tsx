import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '../../../theme';
import {AppText} from './AppText';

interface DetailRowProps {
  label: string;
  /** Text or an element. The row is omitted when the value is empty. */
  value: ReactNode;
}

export function DetailRow({label, value}: DetailRowProps): ReactNode {
  if (!value && value !== 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      <AppText variant="hint" color={colors.textOnTint} style={styles.label}>
        {label}
      </AppText>
      <View style={styles.value}>
        {typeof value === 'object' ? (
          value
        ) : (
          <AppText selectable style={styles.text}>
            {value}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  label: {width: '36%', maxWidth: 160, paddingTop: 2},
  value: {flex: 1, alignItems: 'flex-start'},
  text: {maxWidth: '100%'},
});
