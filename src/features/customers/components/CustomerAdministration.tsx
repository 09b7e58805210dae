import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Customer} from '@frondlet/core/documents';
import {DeleteRecordRow, MenuGroup, MenuRow} from '../../../shared/components';
import {usePermission} from '../../../shared/hooks/data';

interface CustomerAdministrationProps {
  customer: Customer;
  hasRentals: boolean;
}

export function CustomerAdministration({
  customer: {id: customerId, name, erasedAt},
  hasRentals,
}: CustomerAdministrationProps): ReactNode {
  const {t} = useTranslation();
  const canDelete = usePermission('customers.delete');
  const canRequestErasure =
    usePermission('deletionRequests.createAny') && !erasedAt;
  if (!canDelete && !canRequestErasure) {
    return null;
  }
  return (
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
        <DeleteRecordRow
          collection="customers"
          docId={customerId}
          name={name}
          refusalText={hasRentals && t('customers.deletion.blocked')}
        />
      )}
    </MenuGroup>
  );
}
