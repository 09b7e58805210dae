import {useWatch, type UseFormReturn} from 'react-hook-form';
import * as z from 'zod';
import {
  labelOptionsSchema,
  type LabelOptions,
  type PaperSize,
} from '@frondlet/core/labels';
import {useApi, useSession, useSyncNow} from '../../../shared/hooks/data';
import {
  useAsyncAction,
  type AsyncAction,
} from '../../../shared/hooks/useAsyncAction';
import {useDeviceServices} from '../../../shared/hooks/useDeviceServices';
import {useSchemaForm} from '../../../shared/hooks/useSchemaForm';
import {acceptIntegerText} from '../../../shared/utils/validation.utils';
import {downloadLabels, type LabelSelection} from '../labels.api';

// Many devices outside North America have the locale en-US, so the currency tells more.
const LETTER_PAPER_CURRENCIES = ['USD', 'CAD', 'MXN'];

const labelFormSchema = z
  .looseObject({skipCount: acceptIntegerText(z.int()).optional()})
  .pipe(labelOptionsSchema);

interface LabelFormValues {
  paperSize: PaperSize;
  skipCount: string;
}

interface PrintLabels extends AsyncAction {
  form: UseFormReturn<LabelFormValues, unknown, LabelOptions>;
  paperSize: PaperSize;
}

export function usePrintLabels(
  selection: LabelSelection,
  onShared: () => void,
): PrintLabels {
  const api = useApi();
  const syncNow = useSyncNow();
  const {files} = useDeviceServices();
  const {currency} = useSession().organisation;
  const form = useSchemaForm<LabelFormValues, LabelOptions>(labelFormSchema, {
    paperSize: LETTER_PAPER_CURRENCIES.includes(currency) ? 'letter' : 'a4',
    skipCount: '',
  });
  const action = useAsyncAction<[]>(() =>
    form.handleSubmit(async options => {
      // The server must have new plants and edited codes before it renders them.
      await syncNow();
      await files.shareFile(await downloadLabels(api, selection, options));
      onShared();
    })(),
  );
  return {
    ...action,
    form,
    paperSize: useWatch({control: form.control, name: 'paperSize'}),
  };
}
