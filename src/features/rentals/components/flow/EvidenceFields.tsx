import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {RentalSide} from '@frondlet/core/documents';
import {AppText, Checkbox, Stack} from '../../../../shared/components';
import {radii, spacing, tones} from '../../../../theme';
import {ConditionFields} from '../../../care/components/ConditionFields';
import {PhotoField} from '../../../photos/components/PhotoField';
import type {Evidence} from '../../flow.types';
import type {RentalFlow} from '../../hooks/useRentalFlow';
import {changeEvidence} from '../../utils/flowDetails.utils';
import {listPoorReturns} from '../../utils/signedChanges.utils';
import {abbreviateList} from '../../utils/summary.utils';
import {ConditionExceptions} from './ConditionExceptions';

interface EvidenceFieldsProps {
  flow: RentalFlow;
  side: RentalSide;
}

/** The photos and the condition check of one side. */
export function EvidenceFields({flow, side}: EvidenceFieldsProps): ReactNode {
  const {t} = useTranslation();
  const {details} = flow.values;
  const evidence = details.evidence[side];
  const lines = useMemo(
    () => flow.lines.filter(line => line.side === side),
    [flow.lines, side],
  );
  const poorCodes = listPoorReturns(lines).map(line => line.snapshot.plantCode);
  const poorPlants = {
    count: poorCodes.length,
    codes: abbreviateList(poorCodes),
  };

  function handleChange(changes: Partial<Evidence>): void {
    flow.changeDetails(current => changeEvidence(current, side, changes));
  }

  return (
    <Stack gap="lg">
      <PhotoField
        label={t(`rentals.photos.${side}`)}
        photoIds={evidence.photoIds}
        onChange={photoIds => handleChange({photoIds})}
        onBusyChange={flow.setIsStoringPhotos}
      />
      <Stack gap="sm">
        <AppText variant="sectionLabel">
          {t('rentals.condition.title', {count: Math.max(1, lines.length)})}
        </AppText>
        <ConditionFields
          value={evidence.condition}
          onChange={condition => handleChange({condition})}
        />
      </Stack>
      {(lines.length > 1 ||
        lines.some(line => evidence.exceptionsByPlantId[line.plantId])) && (
        <ConditionExceptions
          lines={lines}
          evidence={evidence}
          onChange={handleChange}
        />
      )}
      {poorPlants.count > 0 && (
        <View style={styles.careOffer}>
          <Checkbox
            label={t('rentals.care.offer', poorPlants)}
            description={t('rentals.care.hint', poorPlants)}
            isChecked={details.isCareRequested}
            onChange={isCareRequested => flow.changeDetails({isCareRequested})}
          />
        </View>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  careOffer: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: tones.warning.accent,
  },
});
