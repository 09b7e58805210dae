import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {AppText, Icon, Touchable} from '../../../../shared/components';
import {colors, MIN_TARGET_SIZE, radii, spacing} from '../../../../theme';
import {useTableParams} from '../../hooks/useTableParams';
import {FilterMenu} from './FilterMenu';

interface OptionFilterProps<Value extends string> {
  /** The URL parameter. */
  name: string;
  label: string;
  values: readonly Value[];
  getLabel: (value: Value) => string;
}

export function OptionFilter<Value extends string>({
  name,
  label,
  values,
  getLabel,
}: OptionFilterProps<Value>): ReactNode {
  const {t} = useTranslation();
  const [{[name]: currentValue}] = useTableParams();
  // A link from another page can list several values.
  const currentValues = values.includes(currentValue as Value)
    ? [currentValue]
    : currentValue?.split(',');
  const valueText = values
    .filter(value => currentValues?.includes(value))
    .map(getLabel)
    .join(', ');

  function renderOption(
    value: Value | undefined,
    onSelect: () => void,
  ): ReactNode {
    const isSelected = value === currentValue;
    return (
      <Touchable
        key={value ?? ''}
        role="radio"
        aria-checked={isSelected}
        onPress={onSelect}
        style={[styles.option, isSelected && styles.selected]}
        activeStyle={styles.selected}>
        <AppText variant="label" style={styles.label}>
          {value ? getLabel(value) : t('common.all')}
        </AppText>
        {isSelected && <Icon name="check" size={18} color={colors.primary} />}
      </Touchable>
    );
  }

  return (
    <FilterMenu
      label={label}
      valueText={valueText || undefined}
      width={240}
      renderContent={(_closeMenu, applyParams) => (
        <ScrollView
          role="radiogroup"
          aria-label={label}
          contentContainerStyle={styles.options}>
          {[undefined, ...values].map(value =>
            renderOption(value, () => applyParams({[name]: value})),
          )}
        </ScrollView>
      )}
    />
  );
}

const styles = StyleSheet.create({
  options: {padding: spacing.xs},
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  selected: {backgroundColor: colors.primaryTint},
  label: {flex: 1},
});
