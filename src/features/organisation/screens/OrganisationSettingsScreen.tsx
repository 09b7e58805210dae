import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {LANGUAGES} from '@frondlet/core/documents';
import {LANGUAGE_NAMES} from '../../../i18n/language.service';
import {
  Banner,
  Card,
  Columns,
  FormDateField,
  FormPickerField,
  FormTextField,
  Screen,
  SubmitButton,
} from '../../../shared/components';
import {useOrganisationOptions} from '../hooks/useOrganisationOptions';
import {useOrganisationSettings} from '../hooks/useOrganisationSettings';

const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

export function OrganisationSettingsScreen(): ReactNode {
  const {t} = useTranslation();
  const submission = useOrganisationSettings();
  const {form} = submission;
  const {timeZoneOptions, currencyOptions, loadErrorText, reloadOptions} =
    useOrganisationOptions();
  const {control} = form;
  return (
    <Screen
      title={t('navigation.items.OrganisationSettings.label')}
      footer={<SubmitButton form={submission} label={t('common.save')} />}>
      {loadErrorText ? (
        <Banner
          tone="warning"
          message={loadErrorText}
          actions={[{label: t('common.retry'), onPress: reloadOptions}]}
        />
      ) : null}
      <Columns>
        <Card
          title={t('organisation.sections.company')}
          icon="domain"
          style={styles.card}>
          <FormTextField
            control={control}
            name="name"
            label={t('organisation.name')}
            autoCapitalize="words"
          />
          <FormTextField
            control={control}
            name="address"
            label={t('organisation.address')}
            hint={t('organisation.addressHint')}
            inputType="multiline"
            isOptional
          />
        </Card>
        <Card
          title={t('organisation.sections.region')}
          icon="earth"
          style={styles.card}>
          <FormPickerField
            control={control}
            name="timeZone"
            label={t('organisation.timeZone')}
            hint={t('organisation.timeZoneHint')}
            options={timeZoneOptions}
          />
          <FormPickerField
            control={control}
            name="currency"
            label={t('organisation.currency')}
            hint={t('organisation.currencyHint')}
            options={currencyOptions}
          />
          <FormPickerField
            control={control}
            name="language"
            label={t('organisation.language')}
            options={LANGUAGE_OPTIONS}
          />
        </Card>
      </Columns>
      <Columns>
        <Card
          title={t('organisation.sections.rentals')}
          icon="file-sign"
          style={styles.card}>
          <FormTextField
            control={control}
            name="rentalTerms"
            label={t('organisation.rentalTerms')}
            hint={t('organisation.rentalTermsHint')}
            inputType="multiline"
            rows={6}
            scrollEnabled
            isOptional
          />
        </Card>
        <Card
          title={t('organisation.sections.schedule')}
          icon="calendar-sync-outline"
          style={styles.card}>
          <FormTextField
            control={control}
            name="careIntervalDays"
            label={t('organisation.careIntervalDays')}
            hint={t('organisation.careIntervalDaysHint')}
            inputType="integer"
          />
          <FormDateField
            control={control}
            name="billingStartDate"
            label={t('organisation.billingStartDate')}
            hint={t('organisation.billingStartDateHint')}
            isOptional
          />
        </Card>
      </Columns>
    </Screen>
  );
}

const styles = StyleSheet.create({card: {flexGrow: 1}});
