import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Plant} from '@frondlet/core/documents';
import {isRentalOverdue} from '@frondlet/core/rentals';
import {
  AppText,
  Button,
  RentalStateChip,
  Row,
  Stack,
} from '../../../shared/components';
import {ExpandableList} from '../../../shared/components/lists/ExpandableList';
import {useDocument, useToday} from '../../../shared/hooks/data';
import {PlantCard} from '../../plants/components/PlantCard';

const INITIAL_PLANT_COUNT = 4;

interface CustomerPlantsProps {
  customerId: string;
  plants: readonly Plant[];
}

function RentedPlantCard({plant}: {plant: Plant}): ReactNode {
  const rental = useDocument('openRentals', plant.currentRentalId);
  const today = useToday();
  return (
    <PlantCard
      plant={plant}
      metadata={[rental?.placement]}
      detail={[]}
      trailing={
        rental && isRentalOverdue(rental, today) ? (
          <RentalStateChip state={rental.state} isOverdue />
        ) : null
      }
    />
  );
}

export function CustomerPlants({
  customerId,
  plants,
}: CustomerPlantsProps): ReactNode {
  const {t} = useTranslation();
  const hasPlants = plants.length > 0;
  return (
    <Stack gap="sm">
      <Row justify="space-between" isWrapping>
        <AppText variant="sectionLabel" headingLevel={2}>
          {t('customers.detail.plants', {total: plants.length})}
        </AppText>
        {hasPlants && (
          <Row>
            <Button
              variant="secondary"
              size="compact"
              icon="calendar-plus"
              label={t('customers.detail.extend')}
              link={{name: 'ExtendRentals', params: {customerId}}}
            />
            <Button
              variant="secondary"
              size="compact"
              icon="keyboard-return"
              label={t('navigation.items.ReturnRental.label')}
              link={{name: 'ReturnRental', params: {customerId}}}
            />
          </Row>
        )}
      </Row>
      {hasPlants ? (
        <ExpandableList
          items={plants}
          initialCount={INITIAL_PLANT_COUNT}
          renderItem={plant => <RentedPlantCard plant={plant} />}
        />
      ) : (
        <AppText variant="hint">{t('customers.detail.noPlants')}</AppText>
      )}
    </Stack>
  );
}
