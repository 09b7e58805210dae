import type {CSSProperties, ReactElement} from 'react';
import {calendarDateSchema} from '@frondlet/core/documents';
import type {DateInputProps} from '../device.types';

/** An invisible target that covers its parent and opens the browser's calendar. The keyboard uses the adjacent text input. */
export function DateInput({
  accessibilityLabel,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateInputProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={accessibilityLabel}
      tabIndex={-1}
      value={value ?? ''}
      min={minimumDate}
      max={maximumDate}
      onClick={({currentTarget}) => currentTarget.showPicker()}
      onChange={({target}) =>
        onChange(calendarDateSchema.safeParse(target.value).data)
      }
      style={inputStyle}
    />
  );
}

const inputStyle: CSSProperties = {
  position: 'absolute',
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  opacity: 0,
  cursor: 'pointer',
};
