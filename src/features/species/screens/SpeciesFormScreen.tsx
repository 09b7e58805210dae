import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Species} from '@frondlet/core/documents';
import {NotFoundScreen} from '../../../shared/components';
import {RecordFormScreen} from '../../../shared/components/forms/RecordForm';
import {useDocument} from '../../../shared/hooks/data';
import {
  useAppNavigation,
  useRouteParams,
} from '../../../shared/hooks/useAppNavigation';
import {SpeciesActions} from '../components/SpeciesActions';
import {SpeciesFormFields} from '../components/SpeciesFormFields';
import {useSpeciesForm} from '../hooks/useSpeciesForm';

function SpeciesFormPage({species}: {species: Species | undefined}): ReactNode {
  const {t} = useTranslation();
  const {returnTo} = useAppNavigation();
  const form = useSpeciesForm({
    species,
    onSaved: () => returnTo({name: 'SpeciesList'}),
  });
  return (
    <RecordFormScreen
      title={species?.commonName ?? t('species.add')}
      form={form}
      relatedActions={species && <SpeciesActions species={species} />}>
      <SpeciesFormFields form={form} />
    </RecordFormScreen>
  );
}

export function SpeciesFormScreen(): ReactNode {
  const [{speciesId}] = useRouteParams<'SpeciesCreate' | 'SpeciesEdit'>();
  const species = useDocument('species', speciesId);
  return speciesId && !species ? (
    <NotFoundScreen />
  ) : (
    <SpeciesFormPage key={speciesId} species={species} />
  );
}
