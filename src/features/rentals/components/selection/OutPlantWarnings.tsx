import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../../shared/components';
import type {FlowLine} from '../../flow.types';
import type {PlantCautions} from '../../hooks/usePlantCautions';
import type {RentalFlow} from '../../hooks/useRentalFlow';
import {useRentalTexts} from '../../hooks/useRentalTexts';
import {abbreviateList} from '../../utils/summary.utils';

interface OutPlantWarningsProps {
  flow: RentalFlow;
  cautions: PlantCautions;
  onRemovePlants: (plantIds: string[]) => void;
}

function listCodes(lines: readonly FlowLine[]): {count: number; codes: string} {
  return {
    count: lines.length,
    codes: abbreviateList(lines.map(line => line.snapshot.plantCode)),
  };
}

export function OutPlantWarnings({
  flow: {lines, unavailableLines},
  cautions: {findPoorCondition, isInOtherDraft},
  onRemovePlants,
}: OutPlantWarningsProps): ReactNode {
  const {t} = useTranslation();
  const {formatCondition} = useRentalTexts();
  const outLines = lines.filter(line => line.side === 'out');
  const draftLines = outLines.filter(line => isInOtherDraft(line.plantId));
  const poorRatings = outLines.flatMap(({plantId, snapshot}) => {
    const entry = findPoorCondition(plantId);
    return entry ? `${snapshot.plantCode} (${formatCondition(entry)})` : [];
  });

  return (
    <>
      {unavailableLines.length > 0 && (
        <Banner
          tone="danger"
          message={t(
            'rentals.warnings.unavailable',
            listCodes(unavailableLines),
          )}
          actions={[
            {
              label: t('rentals.warnings.removeUnavailable'),
              onPress: () =>
                onRemovePlants(unavailableLines.map(line => line.plantId)),
            },
          ]}
        />
      )}
      {poorRatings.length > 0 && (
        <Banner
          tone="warning"
          title={t('rentals.warnings.poorTitle', {count: poorRatings.length})}
          message={t('rentals.warnings.poor', {
            ratings: abbreviateList(poorRatings),
          })}
        />
      )}
      {draftLines.length > 0 && (
        <Banner
          tone="warning"
          message={t('rentals.warnings.inOtherDraft', listCodes(draftLines))}
        />
      )}
    </>
  );
}
