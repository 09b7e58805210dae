import {
  useState,
  type ChangeEvent,
  type CSSProperties,
  type ReactElement,
} from 'react';
import type {DateInputProps} from '../device.types';

// While 2027 is typed, the input reports the years 0002, 0020 and 0202.
const COMPLETE_DATE_PATTERN = /^[1-9]\d{3}-\d{2}-\d{2}$/;
// Without a max attribute, Chromium's year segment takes six digits.
const DEFAULT_MAXIMUM_DATE = '9999-12-31';

export function DateInput({
  accessibilityLabel,
  value,
  minimumDate,
  maximumDate = DEFAULT_MAXIMUM_DATE,
  onChange,
}: DateInputProps): ReactElement {
  const [incompleteText, setIncompleteText] = useState<string>();

  function handleChange({target}: ChangeEvent<HTMLInputElement>): void {
    const isComplete = COMPLETE_DATE_PATTERN.test(target.value);
    setIncompleteText(isComplete ? undefined : target.value);
    onChange(isComplete ? target.value : undefined);
  }

  return (
    <input
      type="date"
      aria-label={accessibilityLabel}
      value={incompleteText ?? value ?? ''}
      min={minimumDate}
      max={maximumDate}
      onChange={handleChange}
      onBlur={() => setIncompleteText(undefined)}
      style={inputStyle}
    />
  );
}

const inputStyle: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minWidth: 0,
  minHeight: 44,
  padding: '0 12px',
  border: 0,
  borderRadius: 'inherit',
  background: 'transparent',
  color: 'inherit',
  font: 'inherit',
};
