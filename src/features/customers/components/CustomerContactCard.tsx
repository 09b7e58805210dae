import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Customer} from '@frondlet/core/documents';
import {AppText, Card, IconTile, Row} from '../../../shared/components';

const CONTACT_FIELDS = [
  {name: 'contact', icon: 'account-outline'},
  {name: 'email', icon: 'email-outline'},
  {name: 'billingAddress', icon: 'map-marker-outline'},
] as const;

export function CustomerContactCard({
  customer,
}: {
  customer: Customer;
}): ReactNode {
  const {t} = useTranslation();
  const filledFields = CONTACT_FIELDS.filter(({name}) => customer[name]);
  return (
    <Card>
      {filledFields.map(({name, icon}) => (
        <Row key={name} gap="md" align="flex-start">
          <IconTile icon={icon} size={36} />
          <View style={styles.text}>
            <AppText variant="metadata">
              {t(`customers.fields.${name}`)}
            </AppText>
            <AppText selectable>{customer[name]}</AppText>
          </View>
        </Row>
      ))}
      {filledFields.length === 0 && (
        <AppText variant="hint">{t('customers.detail.noContact')}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1},
});
