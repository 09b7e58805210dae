import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Plant} from '@frondlet/core/documents';
import {
  RestoredInputBanner,
  Screen,
  SubmitButton,
  type ScreenProps,
} from '../../../shared/components';
import {useDocument} from '../../../shared/hooks/data';
import {joinMetadata} from '../../../shared/utils/metadata.utils';
import type {EntryFormActions} from '../hooks/useEntryForm';

interface EntryFormScreenProps extends ScreenProps {
  plant: Plant;
  form: EntryFormActions;
}

/** The frame of an entry form for one plant. */
export function EntryFormScreen({
  plant,
  form,
  children,
  ...screenProps
}: EntryFormScreenProps): ReactNode {
  const {t} = useTranslation();
  const species = useDocument('species', plant.speciesId);
  return (
    <Screen
      {...screenProps}
      subtitle={joinMetadata([plant.code, species?.commonName])}
      width="form"
      footer={<SubmitButton form={form} label={t('common.save')} />}>
      <RestoredInputBanner onDiscard={form.discardRestoredInput} />
      {children}
    </Screen>
  );
}
