import {
  CommonActions,
  StackActions,
  useLinkProps,
  useNavigation,
  useRoute,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import {useMemo} from 'react';
import {Platform} from 'react-native';
import type {
  RouteName,
  RouteParams,
  RouteTarget,
} from '../../app/navigation/route.types';
import {
  findParentRoute,
  resolveStackRoute,
  TABS_ROUTE_NAME,
} from '../../app/navigation/route.utils';

const EMPTY_PARAMS = {};

export interface AppNavigation {
  navigateTo: (target: RouteTarget) => void;
  /** Replaces the current screen. */
  replaceWith: (target: RouteTarget) => void;
  /** Goes back when the previous screen is `target`, and otherwise replaces the current screen. */
  returnTo: (target: RouteTarget) => void;
  goBack: () => void;
}

function createNavigateAction(target: RouteTarget): NavigationAction {
  const {name, params} = resolveStackRoute(target);
  // Popping to the tabs would also pop the browser's history and break its Back button.
  return name === TABS_ROUTE_NAME
    ? CommonActions.navigate(name, params, {pop: Platform.OS !== 'web'})
    : StackActions.push(name, params);
}

function createParentAction({
  routes,
  routeNames,
}: NavigationState): NavigationAction {
  const parent = findParentRoute(routes[0]?.name);
  const route = parent && resolveStackRoute(parent);
  return StackActions.replace(
    route?.name ?? routeNames[0] ?? TABS_ROUTE_NAME,
    route?.params,
  );
}

export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation();
  return useMemo(() => {
    function replaceWith(target: RouteTarget): void {
      const {name, params} = resolveStackRoute(target);
      navigation.dispatch(
        (name === TABS_ROUTE_NAME ? StackActions.popTo : StackActions.replace)(
          name,
          params,
        ),
      );
    }

    return {
      navigateTo: target => navigation.dispatch(createNavigateAction(target)),
      replaceWith,
      returnTo: target => {
        const previousRoute = navigation.getState()?.routes.at(-2);
        const previousParams: Record<string, unknown> = {
          ...previousRoute?.params,
        };
        if (
          previousRoute?.name === target.name &&
          Object.entries(target.params ?? {}).every(
            ([key, value]) => previousParams[key] === value,
          )
        ) {
          navigation.goBack();
        } else {
          replaceWith(target);
        }
      },
      goBack: () =>
        navigation.dispatch(state =>
          navigation.canGoBack()
            ? CommonActions.goBack()
            : createParentAction(state),
        ),
    };
  }, [navigation]);
}

/** Returns the href, role and press handler of a link to `target`. */
export function useRouteLink(
  target: RouteTarget,
): ReturnType<typeof useLinkProps> {
  return useLinkProps({action: createNavigateAction(target)});
}

/** The current screen's parameters, and a function that merges changes into them and the URL. */
export function useRouteParams<Name extends RouteName>(): [
  RouteParams[Name],
  (changes: Partial<RouteParams[Name]>) => void,
] {
  const {params = EMPTY_PARAMS} = useRoute();
  const {setParams} = useNavigation();
  return [params as RouteParams[Name], setParams as (changes: object) => void];
}
