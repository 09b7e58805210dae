import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Plant} from '@frondlet/core/documents';
import {isRentalOverdue} from '@frondlet/core/rentals';
import {
  Banner,
  Columns,
  Field,
  PickerField,
  Stack,
} from '../../../../shared/components';
import {useToday} from '../../../../shared/hooks/data';
import {useFormatters} from '../../../../shared/hooks/useFormatters';
import {
  useRentalSelection,
  type RentalSelectionOptions,
} from '../../hooks/useRentalSelection';
import {
  SelectablePlantCard,
  type PlantDescription,
} from './SelectablePlantCard';
import {SelectedPlants} from './SelectedPlants';
import {SelectionButtons} from './SelectionButtons';

/** A customer with more plants than this gets the searchable checklist. */
const MAX_INLINE_PLANT_COUNT = 10;

export function RentalSelectionFields({
  label,
  ...options
}: RentalSelectionOptions & {label: string}): ReactNode {
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  const today = useToday();
  const {customerOptions, candidates, candidateIds, selection, findRental} =
    useRentalSelection(options);
  const {customerId} = options.value;
  const {plantIds, isSingle} = selection;
  const count = plantIds.size;
  const isInline = candidates.length <= MAX_INLINE_PLANT_COUNT;

  function describePlant({id}: Plant): PlantDescription {
    const rental = findRental(id);
    const date = formatShortDate(rental?.plannedReturnDate ?? today);
    return rental && isRentalOverdue(rental, today)
      ? {
          detail: [t('domain.rentalState.overdue'), rental.placement],
          alertTone: 'danger',
        }
      : {detail: [rental?.placement, t('rentals.selection.until', {date})]};
  }

  return (
    <Columns>
      <PickerField
        label={t('rentals.fields.customer')}
        options={customerOptions}
        value={customerId}
        onChange={selectedId =>
          selectedId !== customerId &&
          options.onChange({customerId: selectedId, rentalIds: []})
        }
      />
      <Field
        label={count > 1 ? t('rentals.selection.count', {count}) : label}
        hint={customerId ? undefined : t('rentals.selection.customerFirst')}
        error={selection.limitError}>
        <Stack gap="sm">
          {customerId && candidates.length === 0 ? (
            <Banner
              tone="neutral"
              message={t('rentals.selection.noneRented')}
            />
          ) : (
            <SelectionButtons
              selection={selection}
              candidateIds={candidateIds}
              describePlant={describePlant}
              checklistLabel={
                isInline
                  ? undefined
                  : t(`rentals.selection.${isSingle ? 'chooseOne' : 'choose'}`)
              }
              furtherAction={
                isSingle || candidates.length < 2
                  ? undefined
                  : selection.createToggleAllAction(candidates)
              }
            />
          )}
          {isInline ? (
            candidates.map(plant => (
              <SelectablePlantCard
                key={plant.id}
                plant={plant}
                {...describePlant(plant)}
                isChecked={plantIds.has(plant.id)}
                onPress={() => selection.togglePlant(plant.id)}
              />
            ))
          ) : (
            <SelectedPlants selection={selection} />
          )}
        </Stack>
      </Field>
    </Columns>
  );
}
