import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Plant} from '@frondlet/core/documents';
import {
  Banner,
  ButtonBar,
  Screen,
  type ScreenProps,
} from '../../../shared/components';
import {useDocument} from '../../../shared/hooks/data';
import {joinMetadata} from '../../../shared/utils/metadata.utils';
import type {EntryFormActions} from '../hooks/useEntryForm';

interface EntryFormProps {
  form: EntryFormActions;
}

export function RestoredEntryBanner({form}: EntryFormProps): ReactNode {
  const {t} = useTranslation();
  const onPress = form.discardRestoredInput;
  return (
    onPress && (
      <Banner
        tone="info"
        icon="history"
        message={t('common.inputRestored')}
        actions={[{label: t('common.startOver'), onPress}]}
      />
    )
  );
}

export function EntryFormFooter({
  form: {errorText, isSaving, submitForm},
  saveLabel,
}: EntryFormProps & {saveLabel: string}): ReactNode {
  return (
    <>
      {errorText ? <Banner tone="danger" message={errorText} /> : null}
      <ButtonBar
        buttons={[{label: saveLabel, isLoading: isSaving, onPress: submitForm}]}
      />
    </>
  );
}

/** The frame of an entry form for one plant. */
export function EntryFormScreen({
  plant,
  form,
  children,
  ...screenProps
}: EntryFormProps & ScreenProps & {plant: Plant}): ReactNode {
  const {t} = useTranslation();
  const species = useDocument('species', plant.speciesId);
  return (
    <Screen
      {...screenProps}
      subtitle={joinMetadata([plant.code, species?.commonName])}
      width="form"
      footer={<EntryFormFooter form={form} saveLabel={t('common.save')} />}>
      <RestoredEntryBanner form={form} />
      {children}
    </Screen>
  );
}
