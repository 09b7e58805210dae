import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CareDueSources} from '@frondlet/core/care';
import type {Customer, Plant} from '@frondlet/core/documents';
import {
  Banner,
  CardList,
  EmptyState,
  NoMatchState,
  Screen,
  SubmitButton,
} from '../../../shared/components';
import {useDisclosure} from '../../../shared/hooks/useDisclosure';
import {PlantScannerPanel} from '../../scanning/components/PlantScannerPanel';
import {useCareVisit} from '../hooks/useCareVisit';
import {PlantDetailsPanel} from './PlantDetailsPanel';
import {VisitHeader} from './VisitHeader';
import {VISIT_ROW_HEIGHT, VisitGroupRow, VisitPlantRow} from './VisitRows';

interface CareVisitFormProps {
  customer: Customer;
  dueSources: CareDueSources;
}

export function CareVisitForm({
  customer,
  dueSources,
}: CareVisitFormProps): ReactNode {
  const {t} = useTranslation();
  const visit = useCareVisit(customer.id, dueSources);
  const scanner = useDisclosure();
  const [detailsPlant, setDetailsPlant] = useState<Plant>();
  const {form, visitPlants, selectedIds, feedback} = visit;
  const screenProps = {
    title: t('care.visit.title'),
    subtitle: customer.name,
    width: 'form',
  } as const;

  if (visitPlants.length === 0) {
    return (
      <Screen {...screenProps}>
        <EmptyState
          icon="sprout-outline"
          title={t('care.visit.empty.title')}
          hint={t('care.visit.empty.hint')}
          action={{
            label: t('rentals.rentOut.title'),
            link: {name: 'RentOut', params: {customerId: customer.id}},
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      {...screenProps}
      isScrollable={false}
      action={{
        variant: 'tinted',
        label: t('care.visit.scan'),
        icon: 'qrcode-scan',
        onPress: scanner.onOpen,
      }}
      footer={
        <>
          {feedback && <Banner {...feedback} />}
          <SubmitButton
            form={form}
            label={t('care.visit.save', {count: selectedIds.size})}
          />
        </>
      }>
      <CardList
        items={visit.rows}
        getItemKey={({plant, groupKey, groupPlants}) =>
          groupPlants ? groupKey : plant.id
        }
        itemHeight={VISIT_ROW_HEIGHT}
        itemGap={6}
        header={<VisitHeader visit={visit} />}
        renderItem={row =>
          row.groupPlants ? (
            <VisitGroupRow visit={visit} groupPlants={row.groupPlants} />
          ) : (
            <VisitPlantRow
              visit={visit}
              visitPlant={row}
              onOpenDetails={() => setDetailsPlant(row.plant)}
            />
          )
        }
        emptyState={<NoMatchState onReset={() => visit.setSearchText('')} />}
      />
      {detailsPlant && (
        <PlantDetailsPanel
          visit={visit}
          plant={detailsPlant}
          onClose={() => setDetailsPlant(undefined)}
        />
      )}
      <PlantScannerPanel
        isOpen={scanner.isOpen}
        onClose={scanner.onClose}
        onScanPlant={visit.scanPlant}
        statusText={t('care.visit.selection', {
          selectedCount: selectedIds.size,
          count: visitPlants.length,
        })}
      />
    </Screen>
  );
}
