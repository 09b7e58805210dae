import type {ReactNode} from 'react';
import {Stack} from '../../../shared/components';
import {LocationField} from '../../location/components/LocationField';
import type {LocationCapture} from '../../location/hooks/useLocationCapture';
import {PhotoField} from '../../photos/components/PhotoField';
import type {PlantDetails} from '../care.types';
import {NoteField} from './NoteField';

type Attachments = Pick<PlantDetails, 'note' | 'photoIds'>;

interface AttachmentFieldsProps {
  form: {
    values: Attachments;
    changeValues: (changes: Attachments) => void;
    locationCapture: LocationCapture;
    setIsStoringPhotos: (isStoringPhotos: boolean) => void;
  };
}

/** The note, photos and address of an entry form. */
export function AttachmentFields({form}: AttachmentFieldsProps): ReactNode {
  return (
    <Stack gap="lg">
      <NoteField
        value={form.values.note ?? ''}
        onChangeText={note => form.changeValues({note})}
      />
      <PhotoField
        isOptional
        photoIds={form.values.photoIds ?? []}
        onChange={photoIds => form.changeValues({photoIds})}
        onBusyChange={form.setIsStoringPhotos}
      />
      <LocationField capture={form.locationCapture} />
    </Stack>
  );
}
