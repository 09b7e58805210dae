import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ChoiceOption} from '../forms/ChoiceField';
import {Field} from '../forms/Field';
import {controlStyles} from '../forms/control.styles';
import {Pill} from '../ui/Pill';

export interface SortState<Key extends string> {
  key: Key;
  order: 'asc' | 'desc';
}

interface SortFieldProps<Key extends string> {
  options: readonly ChoiceOption<Key>[];
  value: SortState<Key>;
  onChange: (sort: SortState<Key>) => void;
}

/** Pressing another key sorts by it in ascending order; pressing the current key reverses the order. */
export function SortField<Key extends string>({
  options,
  value,
  onChange,
}: SortFieldProps<Key>): ReactElement {
  const {t} = useTranslation();
  const orderIcon = value.order === 'asc' ? 'arrow-up' : 'arrow-down';
  return (
    <Field label={t('common.sortBy')}>
      <View style={controlStyles.pills}>
        {options.map(({value: key, label}) => {
          const isSelected = key === value.key;
          return (
            <Pill
              key={key}
              label={label}
              accessibilityLabel={
                isSelected
                  ? `${label}, ${t(`common.sortOrder.${value.order}`)}`
                  : label
              }
              trailingIcon={isSelected ? orderIcon : undefined}
              isSelected={isSelected}
              onPress={() =>
                onChange({
                  key,
                  order: isSelected && value.order === 'asc' ? 'desc' : 'asc',
                })
              }
            />
          );
        })}
      </View>
    </Field>
  );
}
