import {useTranslation} from 'react-i18next';
import type {CareType, Location} from '@frondlet/core/documents';
import {useDataReader} from '../../../shared/hooks/data';
import {useConfirm} from '../../../shared/hooks/useConfirm';
import type {CareFormValues, EntrySubject, EntryTarget} from '../care.types';
import {
  createCareChanges,
  findExceededLimit,
  hasPlantDetails,
  listCareMediaIds,
} from '../utils/careChanges.utils';
import {useEntryForm, type EntryForm} from './useEntryForm';

interface CareFormOptions {
  subject: EntrySubject;
  getInitialTargets: () => EntryTarget[];
  deliveryLocations: readonly Location[];
}

export interface CareForm extends EntryForm<CareFormValues> {
  toggleCareType: (careType: CareType) => void;
}

/** The care form over a list of plants: one for a care entry, a customer's for a visit. */
export function useCareForm({
  subject,
  getInitialTargets,
  deliveryLocations,
}: CareFormOptions): CareForm {
  const {t} = useTranslation();
  const reader = useDataReader();
  const requestConfirmation = useConfirm();
  const getPlantCode = (plantId: string): string =>
    reader.getCollection('plants').get(plantId)?.code ?? '';

  function findErrorText(values: CareFormValues): string | undefined {
    if (values.careTypes.length === 0) {
      return t('care.form.errors.careTypes');
    }
    if (values.targets.length === 0) {
      return t('care.form.errors.targets');
    }
    const excess = findExceededLimit(values);
    return (
      excess &&
      t(`care.form.errors.${excess.field}`, {
        code: getPlantCode(excess.plantId),
        limit: excess.limit,
      })
    );
  }

  function checkValues(values: CareFormValues): boolean | Promise<boolean> {
    if (findErrorText(values)) {
      return false;
    }
    const plant = reader.getCollection('plants').get(subject.plantId ?? '');
    if (values.inCare && plant?.status === 'retired') {
      return requestConfirmation({
        title: t('care.inCare.retired.title', {code: plant.code}),
        message: t('care.inCare.retired.message'),
        confirmLabel: t('care.inCare.set'),
        cancelLabel: t('common.discard.cancel'),
        icon: 'medical-bag',
      });
    }
    const omittedCodes = Object.entries(values.detailsByPlantId)
      .filter(
        ([id, details]) =>
          hasPlantDetails(details) &&
          !values.targets.some(({plantId}) => plantId === id),
      )
      .map(([plantId]) => getPlantCode(plantId));
    return (
      omittedCodes.length === 0 ||
      requestConfirmation({
        title: t('care.visit.omitted.title'),
        message: t('care.visit.omitted.message', {
          count: omittedCodes.length,
          code: omittedCodes[0],
        }),
        confirmLabel: t('care.visit.omitted.confirm'),
        cancelLabel: t('common.discard.cancel'),
      })
    );
  }

  const form = useEntryForm<CareFormValues>({
    kind: 'recordCare',
    subject,
    getBlankValues: () => ({
      targets: getInitialTargets(),
      careTypes: [],
      note: '',
      photoIds: [],
      detailsByPlantId: {},
    }),
    deliveryLocations,
    listMediaIds: listCareMediaIds,
    checkValues,
    createChanges: (values, capture) =>
      createCareChanges(values, capture, {
        plants: reader.getCollection('plants'),
        openRentals: reader.getCollection('openRentals'),
      }),
    describeSave: ({targets}) => t('care.form.saved', {count: targets.length}),
  });

  return {
    ...form,
    errorText:
      (form.wasSubmitted && findErrorText(form.values)) || form.errorText,
    toggleCareType: careType =>
      form.changeValues(({careTypes}) => ({
        careTypes: careTypes.includes(careType)
          ? careTypes.filter(type => type !== careType)
          : [...careTypes, careType],
      })),
  };
}
