import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CareEntry} from '@frondlet/core/documents';
import {Icon, IconTile, ListCard, Row} from '../../../shared/components';
import {useDocument} from '../../../shared/hooks/data';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {CARE_TYPE_ICONS} from '../../../shared/utils/appearance.utils';

export const CareEntryCard = memo(function CareEntryListCard({
  entry,
}: {
  entry: CareEntry;
}): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const plant = useDocument('plants', entry.plantId);
  const species = useDocument('species', plant?.speciesId);
  const user = useDocument('users', entry.userId);
  return (
    <ListCard
      leading={<IconTile icon={CARE_TYPE_ICONS[entry.type]} />}
      title={t(`domain.careType.${entry.type}`)}
      metadata={[plant?.code, species?.commonName]}
      detail={[formatDateTime(entry.capturedAt), user?.displayName]}
      trailing={
        <Row gap="xs">
          {entry.note ? <Icon name="note-text-outline" size={16} /> : null}
          {entry.photoIds.length > 0 && (
            <Icon name="camera-outline" size={16} />
          )}
        </Row>
      }
      link={{name: 'CareEntryDetail', params: {entryId: entry.id}}}
    />
  );
});
