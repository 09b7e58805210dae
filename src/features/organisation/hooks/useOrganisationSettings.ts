import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  careIntervalDaysSchema,
  organisationFieldsSchema,
  type OrganisationFields,
} from '@frondlet/core/documents';
import {updateOrganisation} from '../../../services/api/endpoints/organisation.api';
import {useApi, useSession, useSyncNow} from '../../../shared/hooks/data';
import {useDiscardGuard} from '../../../shared/hooks/useDiscardGuard';
import {
  useFormSubmission,
  type FormSubmission,
} from '../../../shared/hooks/useFormSubmission';
import {useSchemaForm} from '../../../shared/hooks/useSchemaForm';
import {useToast} from '../../../shared/hooks/useToast';
import {acceptIntegerText} from '../../../shared/utils/validation.utils';

const formSchema = organisationFieldsSchema.extend({
  careIntervalDays: acceptIntegerText(careIntervalDaysSchema),
});

type FieldName = keyof OrganisationFields;
type OrganisationValues = Record<FieldName, string>;

function convertToFormValues(fields: OrganisationFields): OrganisationValues {
  return {
    name: fields.name,
    address: fields.address ?? '',
    timeZone: fields.timeZone,
    currency: fields.currency,
    language: fields.language ?? 'en',
    rentalTerms: fields.rentalTerms ?? '',
    careIntervalDays: String(fields.careIntervalDays),
    billingStartDate: fields.billingStartDate ?? '',
  };
}

export function useOrganisationSettings(): FormSubmission<
  OrganisationValues,
  OrganisationFields
> {
  const {t} = useTranslation();
  const api = useApi();
  const syncNow = useSyncNow();
  const showToast = useToast();
  const {organisation} = useSession();
  const form = useSchemaForm(formSchema, convertToFormValues(organisation));
  const {
    reset: resetForm,
    formState: {isDirty, dirtyFields},
  } = form;
  useDiscardGuard(isDirty);

  useEffect(() => {
    resetForm(convertToFormValues(organisation), {
      keepDirtyValues: true,
      keepErrors: true,
      keepIsSubmitted: true,
    });
  }, [resetForm, organisation]);

  async function saveFields(fields: OrganisationFields): Promise<void> {
    // Sending only the edited fields preserves another admin's concurrent changes.
    const fieldNames = Object.keys(dirtyFields) as FieldName[];
    const savedOrganisation = await updateOrganisation(
      api,
      Object.fromEntries(fieldNames.map(name => [name, fields[name]])),
    );
    resetForm(convertToFormValues(savedOrganisation));
    showToast(t('organisation.saved'));
    void syncNow();
  }

  return useFormSubmission(form, saveFields, {
    fieldErrors: {
      conflict: {name: 'currency', message: t('billing.currencyInUse')},
    },
  });
}
