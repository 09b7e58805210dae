import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CustomerRow} from '@frondlet/core/reports';
import {
  AppText,
  Card,
  SkeletonList,
  StatusChip,
} from '../../../shared/components';
import {useIsDesktop} from '../../../shared/hooks/useIsDesktop';
import {spacing} from '../../../theme';
import {usePlantIndex} from '../../plants/hooks/usePlantIndex';
import {PreviewRow} from './PreviewRow';

/** More codes than fit on a line, which then ends in an ellipsis. */
const MAX_CODE_COUNT = 40;

function CustomerPreview({customer}: {customer: CustomerRow}): ReactNode {
  const {t} = useTranslation();
  const params = {customerId: customer.id};
  const plants = usePlantIndex(params).slice(0, MAX_CODE_COUNT);
  return (
    <PreviewRow
      title={customer.name}
      metadata={plants.map(plant => plant.code)}
      trailing={
        <StatusChip
          tone="info"
          label={t('domain.plantCount', {count: customer.activeRentalCount})}
        />
      }
      link={{name: 'PlantList', params}}
    />
  );
}

export function CustomerStock({
  customers,
}: {
  customers: readonly CustomerRow[] | undefined;
}): ReactNode {
  const {t} = useTranslation();
  const isDesktop = useIsDesktop();
  if (!customers) {
    return <SkeletonList rowCount={2} />;
  }
  const rentingCustomers = customers.filter(
    customer => customer.activeRentalCount > 0,
  );
  if (rentingCustomers.length === 0) {
    return (
      <Card>
        <AppText variant="hint" align="center">
          {t('overview.customers.empty')}
        </AppText>
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      {rentingCustomers.map(customer => (
        <View
          key={customer.id}
          style={isDesktop ? styles.desktopCell : styles.phoneCell}>
          <CustomerPreview customer={customer} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 0,
    columnGap: '3%',
    padding: spacing.sm,
  },
  desktopCell: {width: '31.3%'},
  phoneCell: {width: '100%'},
});
