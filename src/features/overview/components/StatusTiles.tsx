import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PLANT_STATUSES, type PlantStatus} from '@frondlet/core/documents';
import {
  Columns,
  SkeletonList,
  StatTile,
  type IconName,
} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {PLANT_STATUS_TONES} from '../../../shared/utils/appearance.utils';
import type {Figures} from '../hooks/useOverview';

const STATUS_ICONS: Record<PlantStatus, IconName> = {
  available: 'sprout-outline',
  rented: 'truck-outline',
  inCare: 'watering-can-outline',
  retired: 'archive-outline',
};

export function StatusTiles({figures}: {figures: Figures}): ReactNode {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  return (
    <Columns minColumnWidth={140}>
      {PLANT_STATUSES.map(status => {
        const {page, link} = figures[status];
        return page ? (
          <StatTile
            key={status}
            icon={STATUS_ICONS[status]}
            tone={PLANT_STATUS_TONES[status]}
            label={t(`domain.plantStatus.${status}`)}
            value={formatNumber(page.totalCount)}
            link={link}
          />
        ) : (
          <SkeletonList key={status} rowCount={1} />
        );
      })}
    </Columns>
  );
}
