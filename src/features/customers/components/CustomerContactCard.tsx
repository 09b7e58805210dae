import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import type {Customer} from '@frondlet/core/documents';
import {AppText, Card, IconButton} from '../../../shared/components';
import {FactRow} from '../../../shared/components/ui/FactRow';
import {useToast} from '../../../shared/hooks/useToast';
import {createCallUrl, createMailUrl} from '../utils/customer.utils';

// A phone's header truncates longer names.
const HEADER_NAME_LENGTH = 40;

export function CustomerContactCard({
  customer: {name, contact, email, billingAddress},
}: {
  customer: Customer;
}): ReactNode {
  const {t} = useTranslation();
  const showToast = useToast();
  const callUrl = createCallUrl(contact ?? '');

  function openUrl(url: string): void {
    Linking.openURL(url).catch(() =>
      showToast(t('customers.detail.noApp'), 'danger'),
    );
  }

  return (
    <Card>
      {name.length > HEADER_NAME_LENGTH && (
        <FactRow
          icon="office-building-outline"
          label={t('customers.fields.name')}
          text={name}
        />
      )}
      <FactRow
        icon="account-outline"
        label={t('customers.fields.contact')}
        text={contact}
        trailing={
          callUrl && (
            <IconButton
              icon="phone-outline"
              label={t('customers.detail.call')}
              onPress={() => openUrl(callUrl)}
            />
          )
        }
      />
      <FactRow
        icon="at"
        label={t('customers.fields.email')}
        text={email}
        trailing={
          email && (
            <IconButton
              icon="email-outline"
              label={t('customers.detail.writeMail')}
              onPress={() => openUrl(createMailUrl(email))}
            />
          )
        }
      />
      <FactRow
        icon="map-marker-outline"
        label={t('customers.fields.billingAddress')}
        text={billingAddress}
      />
      {!contact && !email && !billingAddress && (
        <AppText variant="hint">{t('customers.detail.noContact')}</AppText>
      )}
    </Card>
  );
}
