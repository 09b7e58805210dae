import type {PickerFieldProps} from './PickerField';

/** The props of a PickerField over one collection. It offers inline creation unless it is clearable, as a filter is. */
export interface RecordPickerFieldProps extends Omit<
  PickerFieldProps,
  'label' | 'options' | 'inlineCreation'
> {
  label?: string;
}
