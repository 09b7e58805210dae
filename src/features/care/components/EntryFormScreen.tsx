import type {ReactNode} from 'react';
import type {Plant} from '@frondlet/core/documents';
import type {ScreenProps} from '../../../shared/components';
import {RecordFormScreen} from '../../../shared/components/forms/RecordForm';
import {useDocument} from '../../../shared/hooks/data';
import type {RecordFormActions} from '../../../shared/hooks/useRecordForm';
import {joinMetadata} from '../../../shared/utils/metadata.utils';

interface EntryFormScreenProps extends ScreenProps {
  plant: Plant;
  form: RecordFormActions;
}

/** The frame of an entry form for one plant. */
export function EntryFormScreen({
  plant,
  ...screenProps
}: EntryFormScreenProps): ReactNode {
  const species = useDocument('species', plant.speciesId);
  return (
    <RecordFormScreen
      subtitle={joinMetadata([plant.code, species?.commonName])}
      {...screenProps}
    />
  );
}
