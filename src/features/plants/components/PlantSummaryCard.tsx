import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ConditionEntry, Plant, Species} from '@frondlet/core/documents';
import {isRentalOverdue} from '@frondlet/core/rentals';
import {
  AppText,
  Button,
  Card,
  DetailRow,
  PlantStatusChip,
  RentalStateChip,
  Row,
  TextLink,
} from '../../../shared/components';
import {
  useDocument,
  useToday,
  type RentalSummary,
} from '../../../shared/hooks/data';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useIsDesktop} from '../../../shared/hooks/useIsDesktop';
import {colors, spacing} from '../../../theme';
import {PrintLabelsButton} from '../../labels/components/PrintLabelsButton';
import {ConditionChips} from './ConditionChips';

interface PlantSummaryCardProps {
  plant: Plant;
  picture: ReactNode;
  species: Species | undefined;
  latestCondition: ConditionEntry | undefined;
}

function CurrentRentalRows({rental}: {rental: RentalSummary}): ReactNode {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const customer = useDocument('customers', rental.customerId);
  const isOverdue = isRentalOverdue(rental, useToday());
  return (
    <>
      <DetailRow
        label={t('plants.fields.customer')}
        value={
          customer && (
            <TextLink
              label={customer.name}
              link={{name: 'CustomerDetail', params: {customerId: customer.id}}}
            />
          )
        }
      />
      <DetailRow
        label={t('plants.fields.placement')}
        value={rental.placement}
      />
      <DetailRow
        label={t('plants.fields.plannedReturnDate')}
        value={
          rental.plannedReturnDate && (
            <Row isWrapping style={styles.wrappingValue}>
              <TextLink
                label={formatDate(rental.plannedReturnDate)}
                link={{name: 'RentalDetail', params: {rentalId: rental.id}}}
              />
              {isOverdue && <RentalStateChip state={rental.state} isOverdue />}
            </Row>
          )
        }
      />
    </>
  );
}

export function PlantSummaryCard({
  plant,
  picture,
  species,
  latestCondition,
}: PlantSummaryCardProps): ReactNode {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const isDesktop = useIsDesktop();
  const buttonStyle = !isDesktop && styles.phoneButton;
  const rental = useDocument('openRentals', plant.currentRentalId);
  return (
    <Card>
      <Row gap="md" style={styles.identity}>
        {picture}
        <View style={styles.names}>
          <AppText variant="heading" headingLevel={2}>
            {species?.commonName ?? plant.code}
          </AppText>
          {species?.botanicalName ? (
            <AppText
              variant="hint"
              numberOfLines={2}
              style={styles.botanicalName}>
              {species.botanicalName}
            </AppText>
          ) : null}
          <Row style={styles.status}>
            <PlantStatusChip status={plant.status} />
          </Row>
        </View>
        <View style={[styles.printButton, !isDesktop && styles.cornerButton]}>
          <PrintLabelsButton
            variant={isDesktop ? 'text' : 'icon'}
            selection={{plantIds: [plant.id]}}
          />
        </View>
      </Row>
      {rental && <CurrentRentalRows rental={rental} />}
      <DetailRow
        label={t('plants.fields.rentalCount')}
        value={formatNumber(plant.rentalCount)}
      />
      <DetailRow
        label={t('plants.fields.condition')}
        value={latestCondition && <ConditionChips entry={latestCondition} />}
      />
      <Row isWrapping style={styles.actions}>
        <Button
          variant="secondary"
          size="compact"
          icon="clipboard-check-outline"
          label={t('plants.actions.logCondition')}
          link={{name: 'LogCondition', params: {plantId: plant.id}}}
          style={buttonStyle}
        />
        {rental && (
          <Button
            variant="secondary"
            size="compact"
            icon="swap-horizontal"
            label={t('plants.actions.replace')}
            link={{name: 'ReplacePlant', params: {rentalId: rental.id}}}
            style={buttonStyle}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: {
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  names: {flex: 1},
  printButton: {alignSelf: 'flex-start'},
  cornerButton: {margin: -spacing.md},
  botanicalName: {fontStyle: 'italic'},
  status: {marginTop: 6},
  wrappingValue: {maxWidth: '100%'},
  phoneButton: {flexGrow: 1},
  actions: {marginTop: spacing.xs},
});
