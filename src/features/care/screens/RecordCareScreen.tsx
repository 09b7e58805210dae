import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  LoadingScreen,
  NotFoundScreen,
  Screen,
} from '../../../shared/components';
import {useDocument} from '../../../shared/hooks/data';
import {useRouteParams} from '../../../shared/hooks/useAppNavigation';
import {CareDueList} from '../components/CareDueList';
import {CareVisitForm} from '../components/CareVisitForm';
import {PlantCareForm} from '../components/PlantCareForm';
import {useCareDueSources} from '../hooks/useCareDueSources';

function CareVisitLoader({customerId}: {customerId: string}): ReactNode {
  const {t} = useTranslation();
  const customer = useDocument('customers', customerId);
  const dueSources = useCareDueSources();
  if (!dueSources) {
    return <LoadingScreen title={t('care.visit.title')} />;
  }
  return customer ? (
    <CareVisitForm customer={customer} dueSources={dueSources} />
  ) : (
    <NotFoundScreen />
  );
}

export function RecordCareScreen(): ReactNode {
  const {t} = useTranslation();
  const [{plantId, customerId}, setParams] = useRouteParams<'RecordCare'>();
  const plant = useDocument('plants', plantId);
  if (plantId) {
    return plant ? (
      <PlantCareForm key={plantId} plant={plant} />
    ) : (
      <NotFoundScreen />
    );
  }
  if (customerId) {
    return <CareVisitLoader key={customerId} customerId={customerId} />;
  }
  return (
    <Screen
      title={t('care.visit.title')}
      subtitle={t('care.visit.chooseCustomer')}
      width="form"
      isScrollable={false}>
      <CareDueList onSelectCustomer={id => setParams({customerId: id})} />
    </Screen>
  );
}
