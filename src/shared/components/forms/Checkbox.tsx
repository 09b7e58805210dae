import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {colors, MIN_TARGET_SIZE, radii, spacing} from '../../../theme';
import {Box} from '../layout/Box';
import {memoizeControl} from '../memoizeControl';
import {AppText} from '../ui/AppText';
import {Icon} from '../ui/Icon';
import {Touchable} from '../ui/Touchable';

interface CheckboxProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxIcon({isChecked}: {isChecked: boolean}): ReactNode {
  return (
    <Icon
      name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={24}
      color={isChecked ? colors.primary : colors.textSecondary}
    />
  );
}

export const Checkbox = memoizeControl(function CheckboxView({
  label,
  description,
  isChecked,
  onChange,
}: CheckboxProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}>
      <CheckboxIcon isChecked={isChecked} />
      <Box style={styles.text}>
        <AppText>{label}</AppText>
        {description ? <AppText variant="hint">{description}</AppText> : null}
      </Box>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TARGET_SIZE,
    borderRadius: radii.control,
  },
  text: {flexShrink: 1},
});
