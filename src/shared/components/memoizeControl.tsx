import isEqual from 'fast-deep-equal/es6/react';
import {
  memo,
  useInsertionEffect,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';

const HANDLER_NAME_PATTERN = /^on[A-Z]/;

type Props = Record<string, unknown>;
type Handler = (...args: unknown[]) => unknown;

/** Replaces each `onX` function of `props` with one of constant identity that calls the latest. */
export function useStableHandlers<Values extends Props>(props: Values): Values {
  const [instance] = useState(() => ({props, handlers: {} as Props}));
  useInsertionEffect(() => {
    instance.props = props;
  });
  const stableProps: Props = {...props};
  for (const name in props) {
    if (typeof props[name] === 'function' && HANDLER_NAME_PATTERN.test(name)) {
      stableProps[name] = instance.handlers[name] ??= (...args: unknown[]) =>
        (instance.props[name] as Handler | undefined)?.(...args);
    }
  }
  return stableProps as Values;
}

/**
 * Like React.memo, for a control whose callers pass inline handlers, links and styles. It compares
 * props by value and ignores new `onX` functions, which `Control` must not call while it renders.
 */
export function memoizeControl<Control extends (props: never) => ReactNode>(
  Control: Control,
): Control {
  const MemoizedControl = memo(
    Control as unknown as ComponentType<Props>,
    isEqual,
  );
  return function StableControl(props: Props): ReactNode {
    return <MemoizedControl {...useStableHandlers(props)} />;
  } as unknown as Control;
}
