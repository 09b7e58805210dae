import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  rentalCorrectionSchema,
  type CorrectionRefusal,
  type RentalCorrection,
} from '@frondlet/core/billing';
import type {CalendarDate} from '@frondlet/core/dates';
import type {Rental} from '@frondlet/core/documents';
import {parseMoneyInput, type Money} from '@frondlet/core/money';
import {computeAmountDue, type RentalPeriod} from '@frondlet/core/rentals';
import {
  ApiError,
  useApi,
  useSyncNow,
  useToday,
} from '../../../shared/hooks/data';
import {useAppNavigation} from '../../../shared/hooks/useAppNavigation';
import {useDiscardGuard} from '../../../shared/hooks/useDiscardGuard';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {
  useFormSubmission,
  type FormSubmission,
} from '../../../shared/hooks/useFormSubmission';
import {useSchemaForm} from '../../../shared/hooks/useSchemaForm';
import {useToast} from '../../../shared/hooks/useToast';
import {correctRental} from '../billing.api';

type CorrectionValues = Record<keyof RentalCorrection, string>;

const TERM_NAMES = rentalCorrectionSchema.keyof().exclude(['reason']).options;

const REFUSED_FIELDS: Partial<
  Record<CorrectionRefusal, keyof CorrectionValues>
> = {
  planned_return_before_start: 'plannedReturnDate',
  return_in_future: 'returnDate',
};

interface CorrectionForm extends FormSubmission<
  CorrectionValues,
  RentalCorrection
> {
  /** Through the return, or through today while the rental is active. */
  previousAmount?: Money;
  correctedAmount?: Money;
}

function computeAmount(
  {dailyRate = '', startDate, returnDate}: Partial<CorrectionValues>,
  today: CalendarDate,
): Money | undefined {
  const rate = parseMoneyInput(dailyRate);
  const lastDate = returnDate || today;
  return rate && startDate && startDate <= lastDate
    ? computeAmountDue(rate, startDate, lastDate)
    : undefined;
}

export function useRentalCorrection(rental: Rental): CorrectionForm {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const api = useApi();
  const today = useToday();
  const syncNow = useSyncNow();
  const showToast = useToast();
  const {returnTo} = useAppNavigation();
  const form = useSchemaForm(rentalCorrectionSchema, {
    dailyRate: rental.dailyRate ?? '',
    startDate: rental.startDate ?? '',
    plannedReturnDate: rental.plannedReturnDate ?? '',
    returnDate: rental.returnDate ?? '',
    reason: '',
  });
  const {isDirty, defaultValues = {}, errors} = form.formState;
  const {disableGuard} = useDiscardGuard(isDirty);

  function showRefusal(
    reason: CorrectionRefusal,
    overlap?: RentalPeriod,
  ): void {
    const {startDate = '', returnDate = ''} = overlap ?? {};
    const isLaterOverlap =
      rental.returnDate !== undefined && startDate > (rental.startDate ?? '');
    form.setError(
      REFUSED_FIELDS[reason] ?? (isLaterOverlap ? 'returnDate' : 'startDate'),
      {
        message: t(
          returnDate
            ? 'billing.correction.closedOverlap'
            : `billing.correction.refusal.${reason}`,
          {
            startDate: startDate && formatDate(startDate),
            returnDate: returnDate && formatDate(returnDate),
          },
        ),
      },
    );
  }

  async function sendCorrection(values: RentalCorrection): Promise<void> {
    // Sending only the edited fields preserves a concurrent extension or return.
    const editedNames = TERM_NAMES.filter(
      name => (values[name] ?? '') !== defaultValues[name],
    );
    const emptyName = editedNames.find(name => !values[name]);
    if (emptyName) {
      return form.setError(emptyName, {message: t('validation.required')});
    }
    if (editedNames.length === 0) {
      return form.setError('root', {
        message: t('billing.correction.unchanged'),
      });
    }
    await syncNow();
    try {
      await correctRental(api, rental.id, {
        ...Object.fromEntries(editedNames.map(name => [name, values[name]])),
        reason: values.reason,
      });
    } catch (error) {
      if (!(error instanceof ApiError && error.details?.reason)) {
        throw error;
      }
      const {reason, overlap} = error.details;
      return showRefusal(reason as CorrectionRefusal, overlap as RentalPeriod);
    }
    await syncNow();
    disableGuard();
    showToast(t('billing.correction.saved'));
    returnTo({name: 'RentalDetail', params: {rentalId: rental.id}});
  }

  const submission = useFormSubmission(form, sendCorrection);
  return {
    ...submission,
    errorText: submission.errorText ?? errors.root?.message,
    previousAmount: computeAmount(rental, today),
    correctedAmount: computeAmount(useWatch({control: form.control}), today),
  };
}
