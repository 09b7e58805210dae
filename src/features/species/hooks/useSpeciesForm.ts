import {useTranslation} from 'react-i18next';
import {
  speciesFieldsSchema,
  type Species,
  type SpeciesFields,
} from '@frondlet/core/documents';
import {normalizeName} from '@frondlet/core/text';
import {useDataReader} from '../../../shared/hooks/data';
import {
  useRecordForm,
  type RecordForm,
} from '../../../shared/hooks/useRecordForm';
import {isIdentityTaken} from '../../../shared/utils/identity.utils';
import {acceptIntegerText} from '../../../shared/utils/validation.utils';

const speciesFormSchema = speciesFieldsSchema.extend({
  careIntervalDays: acceptIntegerText(
    speciesFieldsSchema.shape.careIntervalDays,
  ).optional(),
});

type SpeciesValues = Record<keyof SpeciesFields, string>;
export type SpeciesForm = RecordForm<SpeciesValues, SpeciesFields>;

interface SpeciesFormOptions {
  species?: Species;
  inlineValues?: Partial<SpeciesValues>;
  onSaved: (speciesId: string) => void;
}

function createIdentity({commonName}: SpeciesFields): string {
  return normalizeName(commonName);
}

export function useSpeciesForm({
  species,
  ...options
}: SpeciesFormOptions): SpeciesForm {
  const {t} = useTranslation();
  const reader = useDataReader();
  return useRecordForm<SpeciesValues, SpeciesFields>({
    ...options,
    collection: 'species',
    docId: species?.id,
    schema: speciesFormSchema,
    storedValues: {
      commonName: species?.commonName ?? '',
      botanicalName: species?.botanicalName ?? '',
      careNotes: species?.careNotes ?? '',
      defaultDailyRate: species?.defaultDailyRate ?? '',
      careIntervalDays: String(species?.careIntervalDays ?? ''),
    },
    findFieldError: fields =>
      isIdentityTaken(
        reader.getCollection('species'),
        species,
        fields,
        createIdentity,
      )
        ? {name: 'commonName', message: t('species.form.duplicateName')}
        : undefined,
  });
}
