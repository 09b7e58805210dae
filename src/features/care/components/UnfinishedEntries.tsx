import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile, ListCard, StatusChip} from '../../../shared/components';
import {
  useDocument,
  useFormDrafts,
  type FormDraft,
} from '../../../shared/hooks/data';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import type {EntryDraft} from '../care.types';

function UnfinishedEntryCard({
  draft: {kind, values, updatedAt},
}: {
  draft: FormDraft<EntryDraft>;
}): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const {plantId, customerId} = values;
  const plant = useDocument('plants', plantId);
  const customer = useDocument('customers', customerId);
  const title = plantId ? plant?.code : customer?.name;
  const isCondition = kind === 'logCondition';
  const plantFormName = isCondition ? 'condition' : 'form';
  return title ? (
    <ListCard
      leading={<IconTile icon="history" tone="info" />}
      title={title}
      metadata={[
        t(`care.${plantId ? plantFormName : 'visit'}.title`),
        formatDateTime(updatedAt),
      ]}
      trailing={<StatusChip tone="info" label={t('care.due.unfinished')} />}
      link={
        plantId
          ? {
              name: isCondition ? 'LogCondition' : 'RecordCare',
              params: {plantId},
            }
          : {name: 'RecordCare', params: {customerId}}
      }
    />
  ) : null;
}

/** Links to the care and condition forms that were left half-filled. */
export function UnfinishedEntries(): ReactNode {
  return [
    ...useFormDrafts<EntryDraft>('recordCare'),
    ...useFormDrafts<EntryDraft>('logCondition'),
  ].map(draft => <UnfinishedEntryCard key={draft.id} draft={draft} />);
}
