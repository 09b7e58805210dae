import {
  createContext,
  useContext,
  useDeferredValue,
  useEffect,
  useState,
  type ReactNode,
} from 'react';

const StartupContext = createContext({isFirstRender: false});

/** Mounts the app's first screen in one render, because no tap waits to be painted. */
export function ImmediateMount({children}: {children: ReactNode}): ReactNode {
  const [startup] = useState({isFirstRender: true});
  useEffect(() => {
    startup.isFirstRender = false;
  }, [startup]);
  return <StartupContext value={startup}>{children}</StartupContext>;
}

/** Like useDeferredValue, except that the first render of ImmediateMount skips `initialValue`. */
export function useBackgroundValue<Value>(
  value: Value,
  initialValue: Value,
): Value {
  const {isFirstRender} = useContext(StartupContext);
  return useDeferredValue(value, isFirstRender ? undefined : initialValue);
}

/** Mounts its children in an interruptible background render, so that the tap that shows them is painted first. */
export function BackgroundMount({children}: {children: ReactNode}): ReactNode {
  return useBackgroundValue(true, false) && children;
}
