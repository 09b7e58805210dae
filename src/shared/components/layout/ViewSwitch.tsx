import {useContext, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ChoiceOption} from '../forms/ChoiceField';
import {AppText} from '../ui/AppText';
import {Icon} from '../ui/Icon';
import {Touchable} from '../ui/Touchable';
import {ContentStyleContext} from './screenContexts';
import {colors, MIN_TARGET_SIZE, radii, spacing} from '../../../theme';

interface ViewSwitchProps<Value extends string> {
  options: readonly Required<ChoiceOption<Value>>[];
  value: Value;
  onSelect: (value: Value) => void;
}

export function ViewSwitch<Value extends string>({
  options,
  value,
  onSelect,
}: ViewSwitchProps<Value>): ReactElement {
  const contentStyle = useContext(ContentStyleContext);
  return (
    <View style={contentStyle}>
      <View role="tablist" style={styles.track}>
        {options.map(option => {
          const isSelected = option.value === value;
          const color = isSelected ? colors.onPrimary : colors.textOnTint;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-label={option.label}
              aria-selected={isSelected}
              onPress={() => onSelect(option.value)}
              style={[styles.segment, isSelected && styles.selected]}>
              <Icon name={option.icon} size={18} color={color} />
              <AppText variant="label" color={color}>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    marginTop: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.inset,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    borderRadius: radii.card,
  },
  selected: {backgroundColor: colors.primary},
});
