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

export function useSpeciesForm({
  species,
  ...options
}: SpeciesFormOptions): SpeciesForm {
  const {t} = useTranslation();
  const reader = useDataReader();

  // Offline devices can create one name twice; each of those species stays editable.
  function isNameTaken(commonName: string): boolean {
    const hasName = (candidate: Species): boolean =>
      normalizeName(candidate.commonName) === normalizeName(commonName);
    return (
      !(species && hasName(species)) &&
      [...reader.getCollection('species').values()].some(hasName)
    );
  }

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
    findFieldError: ({commonName}) =>
      isNameTaken(commonName)
        ? {name: 'commonName', message: t('species.form.duplicateName')}
        : undefined,
  });
}
