import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CareEntry, ConditionEntry} from '@frondlet/core/documents';
import {Banner, ButtonBar} from '../../../shared/components';
import {useEntryDeletion} from '../hooks/useEntryDeletion';

interface DeleteEntriesButtonProps {
  scope: 'entry' | 'visit';
  entries: readonly (CareEntry | ConditionEntry)[];
  /** Replaces the button. */
  refusalText?: string;
}

/** Renders nothing for a user who may not delete `entries`. */
export function DeleteEntriesButton({
  scope,
  entries,
  refusalText,
}: DeleteEntriesButtonProps): ReactNode {
  const {t} = useTranslation();
  const {isPermitted, errorText, runAction} = useEntryDeletion(scope, entries);
  if (!isPermitted) {
    return null;
  }
  if (refusalText) {
    return <Banner tone="neutral" icon="lock-outline" message={refusalText} />;
  }
  return (
    <>
      {errorText ? <Banner tone="danger" message={errorText} /> : null}
      <ButtonBar
        buttons={[
          {
            variant: 'dangerOutline',
            size: 'compact',
            icon: 'trash-can-outline',
            label: t(`care.deletion.${scope}.action`),
            onPress: runAction,
          },
        ]}
      />
    </>
  );
}
