import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Customer} from '@frondlet/core/documents';
import {ErrorBanner, MenuGroup, MenuRow} from '../../../shared/components';
import {usePermission} from '../../../shared/hooks/data';
import {useRecordDeletion} from '../../../shared/hooks/useRecordDeletion';

interface CustomerAdministrationProps {
  customer: Customer;
  hasRentals: boolean;
}

export function CustomerAdministration({
  customer: {id: customerId, name, erasedAt},
  hasRentals,
}: CustomerAdministrationProps): ReactNode {
  const {t} = useTranslation();
  const deletion = useRecordDeletion('customers', customerId, name);
  const canDelete = usePermission('customers.delete');
  const canRequestErasure =
    usePermission('deletionRequests.createAny') && !erasedAt;
  if (!canDelete && !canRequestErasure) {
    return null;
  }
  return (
    <>
      <MenuGroup title={t('navigation.groups.administration')}>
        {canRequestErasure && (
          <MenuRow
            icon="account-remove-outline"
            label={t('navigation.items.RequestDeletion.label')}
            description={t('customers.detail.erasureDescription')}
            link={{name: 'RequestDeletion', params: {customerId}}}
          />
        )}
        {canDelete && (
          <MenuRow
            icon="trash-can-outline"
            tone={hasRentals ? 'neutral' : 'danger'}
            label={t('customers.deletion.label')}
            description={
              hasRentals ? t('customers.deletion.blocked') : undefined
            }
            isDisabled={hasRentals}
            onPress={deletion.runAction}
          />
        )}
      </MenuGroup>
      <ErrorBanner message={deletion.errorText} />
    </>
  );
}
