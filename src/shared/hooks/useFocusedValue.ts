import {useState} from 'react';
import {useDeferredFocus} from './useDeferredFocus';

/** Returns `value` as of the last focused render, so that a covered list does not recompute at every save. */
export function useFocusedValue<Value>(value: Value): Value {
  const isFocused = useDeferredFocus();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && value !== focusedValue) {
    setFocusedValue(value);
  }
  return isFocused ? value : focusedValue;
}
