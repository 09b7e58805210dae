import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {LIMITS} from '@frondlet/core/limits';
import {
  Button,
  Columns,
  DateField,
  Stack,
  TextField,
  type TextFieldProps,
} from '../../../../shared/components';
import {useDisclosure} from '../../../../shared/hooks/useDisclosure';
import type {PlantTerms} from '../../flow.types';
import type {RentalFlow} from '../../hooks/useRentalFlow';
import {useRentalTexts} from '../../hooks/useRentalTexts';
import {
  changePlantTerms,
  getCommonTerm,
  hasInvalidRate,
} from '../../utils/flowDetails.utils';
import {
  abbreviateList,
  listSnapshots,
  sumSnapshots,
} from '../../utils/summary.utils';
import {PlannedReturnField} from '../PlannedReturnField';
import {CustomerLocationField} from './CustomerLocationField';
import {PlantTermsPanel} from './PlantTermsPanel';

/** The dates, rates, placements and address of a handover. */
export function TermsFields({flow}: {flow: RentalFlow}): ReactNode {
  const {t} = useTranslation();
  const {formatAmount} = useRentalTexts();
  const plantPanel = useDisclosure();
  const {changeDetails} = flow;
  const {details} = flow.values;
  const {outPlants, startDate} = details;
  const hasSeveralPlants = outPlants.length > 1;

  function bindTerm(name: keyof PlantTerms): TextFieldProps {
    const text = getCommonTerm(details, name);
    return {
      label: t(`rentals.fields.${name}`),
      value: text ?? '',
      placeholder: text === undefined ? t('rentals.terms.varies') : undefined,
      onChangeText: typedText =>
        changeDetails(current =>
          changePlantTerms(current, {[name]: typedText}),
        ),
    };
  }

  function describeRates(): string {
    const snapshots = listSnapshots(flow.lines, 'out');
    const totalRate = sumSnapshots(snapshots, 'dailyRate');
    const codes = snapshots
      .filter(snapshot => !snapshot.dailyRate)
      .map(snapshot => snapshot.plantCode);
    return totalRate
      ? t('rentals.terms.totalRate', {rate: formatAmount(totalRate)})
      : t('rentals.terms.missingRates', {codes: abbreviateList(codes)});
  }

  return (
    <>
      <Columns minColumnWidth={220}>
        <DateField
          label={t('rentals.fields.startDate')}
          value={startDate}
          onChange={date => changeDetails({startDate: date})}
        />
        <PlannedReturnField
          label={t('rentals.fields.plannedReturnDate')}
          firstDate={startDate}
          minimumDate={startDate}
          value={details.plannedReturnDate}
          onChange={plannedReturnDate => changeDetails({plannedReturnDate})}
        />
        <TextField
          {...bindTerm('dailyRate')}
          inputType="decimal"
          suffix={flow.references.organisation.currency}
          hint={hasSeveralPlants ? describeRates() : undefined}
          error={
            outPlants.some(hasInvalidRate)
              ? t('validation.reasons.invalidMoney')
              : undefined
          }
        />
      </Columns>
      <Columns>
        <CustomerLocationField
          flow={flow}
          label={t('rentals.fields.deliveryLocation')}
        />
        <Stack gap="lg">
          <TextField
            {...bindTerm('placement')}
            isOptional
            hint={t('rentals.terms.placementHint')}
            maxLength={LIMITS.nameLength}
          />
          {hasSeveralPlants && (
            <Button
              variant="secondary"
              size="compact"
              icon="format-list-bulleted"
              label={t('rentals.terms.perPlant')}
              onPress={plantPanel.onOpen}
            />
          )}
          {plantPanel.isOpen && (
            <PlantTermsPanel flow={flow} onClose={plantPanel.onClose} />
          )}
        </Stack>
      </Columns>
    </>
  );
}
