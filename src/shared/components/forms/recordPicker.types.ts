import type {PickerFieldProps} from './PickerField';

/** The props of a PickerField over one collection. */
export interface RecordPickerFieldProps extends Omit<
  PickerFieldProps,
  'label' | 'options' | 'inlineCreation'
> {
  label?: string;
  /** Offers inline creation. Defaults to true, except in a clearable field such as a filter. */
  canCreate?: boolean;
}
