import {useQuery} from '@tanstack/react-query';
import {useId, type ComponentType, type ReactNode} from 'react';
import {APP_NAME} from '../../config/app.config';
import {ErrorState, Screen} from '../../shared/components';
import {LoadingView} from '../LoadingView';

export interface LazyScreenComponent {
  (): ReactNode;
  /** Downloads the code before its first use. */
  loadCode: () => Promise<null>;
}

/**
 * Returns a screen whose code is downloaded on first use. Unlike React.lazy, it confines a failed
 * download to the screen, and repeats it on request and on reconnection.
 */
export function createLazyScreen(
  importScreen: () => Promise<ComponentType>,
): LazyScreenComponent {
  let LoadedScreen: ComponentType | undefined;

  async function loadCode(): Promise<null> {
    LoadedScreen = await importScreen();
    return null;
  }

  function LazyScreen(): ReactNode {
    const {status, refetch} = useQuery({
      queryKey: ['screen', useId()],
      queryFn: loadCode,
      enabled: !LoadedScreen,
      gcTime: 0,
    });
    if (LoadedScreen) {
      return <LoadedScreen />;
    }
    return status === 'error' ? (
      <Screen title={APP_NAME}>
        <ErrorState error={{code: 'network'}} onRetry={refetch} />
      </Screen>
    ) : (
      <LoadingView />
    );
  }

  return Object.assign(LazyScreen, {loadCode});
}
