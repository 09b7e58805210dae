import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  PLANT_RATINGS,
  POT_RATINGS,
  type ConditionEntryFields,
} from '@frondlet/core/documents';
import {ChoiceField, Stack} from '../../../shared/components';
import {NoteField} from './NoteField';

export type ConditionValues = Partial<
  Pick<ConditionEntryFields, 'plantRating' | 'potRating' | 'note'>
>;

interface ConditionFieldsProps {
  value: ConditionValues;
  onChange: (value: ConditionValues) => void;
  hasNote?: boolean;
  errors?: Partial<Record<keyof ConditionValues, string>>;
}

export function ConditionFields({
  value,
  onChange,
  hasNote = true,
  errors,
}: ConditionFieldsProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Stack gap="lg">
      <ChoiceField
        label={t('care.fields.plantRating')}
        options={PLANT_RATINGS.map(rating => ({
          value: rating,
          label: t(`domain.plantRating.${rating}`),
        }))}
        value={value.plantRating}
        onSelect={plantRating => onChange({...value, plantRating})}
        error={errors?.plantRating}
      />
      <ChoiceField
        label={t('care.fields.potRating')}
        options={POT_RATINGS.map(rating => ({
          value: rating,
          label: t(`domain.potRating.${rating}`),
        }))}
        value={value.potRating}
        onSelect={potRating => onChange({...value, potRating})}
        error={errors?.potRating}
      />
      {hasNote && (
        <NoteField
          value={value.note ?? ''}
          onChangeText={note => onChange({...value, note})}
          error={errors?.note}
        />
      )}
    </Stack>
  );
}
