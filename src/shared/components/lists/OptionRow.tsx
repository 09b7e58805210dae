import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../theme';
import {Box} from '../layout/Box';
import {memoizeControl} from '../memoizeControl';
import {AppText} from '../ui/AppText';
import {Icon} from '../ui/Icon';
import {Touchable} from '../ui/Touchable';

export const OPTION_ROW_HEIGHT = 52;

interface OptionRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
}

export const OptionRow = memoizeControl(function OptionRowView({
  label,
  description,
  isSelected,
  onPress,
}: OptionRowProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.row, isSelected && styles.selected]}
      activeStyle={styles.selected}>
      <Box style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {label}
        </AppText>
        {description ? (
          <AppText
            variant="metadata"
            color={colors.textOnTint}
            numberOfLines={1}>
            {description}
          </AppText>
        ) : null}
      </Box>
      {isSelected && <Icon name="check" color={colors.primary} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: OPTION_ROW_HEIGHT,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
  selected: {backgroundColor: colors.primaryTint},
  text: {flex: 1},
});
