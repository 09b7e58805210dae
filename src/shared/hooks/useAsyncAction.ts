import {useRef, useState} from 'react';
import {useErrorText} from './useErrorText';

export interface AsyncAction<Arguments extends unknown[] = []> {
  /** Does nothing while an earlier call is running, so a double tap runs the task once. */
  runAction: (...args: Arguments) => Promise<void>;
  isRunning: boolean;
  /** The user's text for the error that the last call threw. */
  errorText: string | undefined;
}

export function useAsyncAction<Arguments extends unknown[] = []>(
  task: (...args: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  const getErrorText = useErrorText();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorText, setErrorText] = useState<string>();

  async function runAction(...args: Arguments): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorText(undefined);
    try {
      await task(...args);
    } catch (error) {
      setErrorText(getErrorText(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {runAction, isRunning, errorText};
}
