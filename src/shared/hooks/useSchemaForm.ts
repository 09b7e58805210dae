import {zodResolver} from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type * as z from 'zod';
import {createFormSchema} from '../utils/validation.utils';

/**
 * A form validated by a core schema, with errors in the user's words. `Values`
 * holds the text as typed; blank fields reach the schema as absent.
 */
export function useSchemaForm<
  Values extends FieldValues,
  Output extends FieldValues,
>(
  schema: z.ZodType<Output>,
  defaultValues: Values,
): UseFormReturn<Values, unknown, Output> {
  const {t} = useTranslation();
  return useForm<Values, unknown, Output>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: zodResolver(
      createFormSchema<Values, Output>(schema, t),
    ) as Resolver<Values, unknown, Output>,
  });
}
