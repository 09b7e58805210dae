import {useNavigationState} from '@react-navigation/native';
import {createContext, type ReactNode} from 'react';
import {ScreenVisibility} from './ScreenVisibility';

const MAX_MOUNTED_SCREEN_COUNT = 4;

export const IsUnmountedContext = createContext(false);

export interface StackEntryProps {
  route: {key: string};
  children: ReactNode;
}

/**
 * Tells RouteScreen to unmount content deep in the stack, which in a browser grows with
 * every visited page. A nested navigator stays mounted, because it would lose its state.
 */
export function StackEntry({route, children}: StackEntryProps): ReactNode {
  const isUnmounted = useNavigationState(state =>
    state.routes
      .slice(0, -MAX_MOUNTED_SCREEN_COUNT)
      .some(({key}) => key === route.key),
  );
  return (
    <IsUnmountedContext value={isUnmounted}>
      <ScreenVisibility>{children}</ScreenVisibility>
    </IsUnmountedContext>
  );
}
