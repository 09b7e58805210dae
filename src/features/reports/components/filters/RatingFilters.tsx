import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PLANT_RATINGS, POT_RATINGS} from '@frondlet/core/documents';
import {OptionFilter} from './OptionFilter';

export function RatingFilters(): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <OptionFilter
        name="plantRating"
        label={t('reports.columns.plantRating')}
        values={[...PLANT_RATINGS, 'poor,dead' as const]}
        getLabel={rating =>
          t(
            rating === 'poor,dead'
              ? 'reports.filters.poorOrDead'
              : `domain.plantRating.${rating}`,
          )
        }
      />
      <OptionFilter
        name="potRating"
        label={t('reports.columns.potRating')}
        values={POT_RATINGS}
        getLabel={rating => t(`domain.potRating.${rating}`)}
      />
    </>
  );
}
