import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {LIMITS} from '@frondlet/core/limits';
import {
  Banner,
  ButtonBar,
  Card,
  Columns,
  ErrorBanner,
  Screen,
  TextField,
} from '../../../shared/components';
import {PlannedReturnField} from '../components/PlannedReturnField';
import {RentalCard} from '../components/RentalCard';
import {RentalSelectionFields} from '../components/selection/RentalSelectionFields';
import {UnavailableRentalScreen} from '../components/UnavailableRentalScreen';
import {useExtendRentals} from '../hooks/useExtendRentals';

export function ExtendRentalsScreen(): ReactNode {
  const {t} = useTranslation();
  const form = useExtendRentals();
  const {isRentalFixed, unchangedCount, save} = form;
  const fixedRental = isRentalFixed && form.rentals[0];
  const title = t('rentals.extend.title', {count: isRentalFixed ? 1 : 2});

  if (isRentalFixed && !fixedRental) {
    return <UnavailableRentalScreen title={title} />;
  }
  return (
    <Screen
      title={title}
      width="form"
      footer={
        <>
          <ErrorBanner message={save.errorText} />
          <ButtonBar
            buttons={[
              {
                label: t('common.save'),
                isDisabled: !form.canSave,
                isLoading: save.isRunning,
                onPress: save.runAction,
              },
            ]}
          />
        </>
      }>
      {fixedRental ? (
        <RentalCard rental={fixedRental} isStatic />
      ) : (
        <Card>
          <RentalSelectionFields
            label={t('rentals.extend.plants')}
            value={form.selectionValue}
            onChange={form.setSelectionValue}
          />
        </Card>
      )}
      <Card>
        <Columns minColumnWidth={260}>
          <PlannedReturnField
            label={t('rentals.extend.date')}
            firstDate={form.firstAddedDate}
            shortcutPrefix="+"
            minimumDate={form.minimumDate}
            value={form.plannedReturnDate}
            onChange={form.setPlannedReturnDate}
          />
          {isRentalFixed && (
            <TextField
              label={t('rentals.fields.placement')}
              hint={t('rentals.terms.placementHint')}
              isOptional
              maxLength={LIMITS.nameLength}
              value={form.placement}
              onChangeText={form.setPlacement}
            />
          )}
        </Columns>
        {unchangedCount > 0 && !save.isRunning && (
          <Banner
            tone="info"
            message={t('rentals.extend.unchanged', {count: unchangedCount})}
          />
        )}
      </Card>
    </Screen>
  );
}
