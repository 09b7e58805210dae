import type {ReactNode} from 'react';
import {useIsDesktop} from '../../hooks/useIsDesktop';
import {Button, type Action} from '../ui/Button';
import {ButtonBar} from './ButtonBar';
import {Screen, type ScreenProps} from './Screen';

interface ActionScreenProps extends Pick<
  ScreenProps,
  'title' | 'subtitle' | 'children'
> {
  /** Stays in the header at every width. */
  editAction?: Action;
  /** The last one is the main action. */
  actions: Action[];
}

/** A Screen whose actions are a bottom bar on a phone and header buttons on desktop. */
export function ActionScreen({
  editAction,
  actions,
  ...screenProps
}: ActionScreenProps): ReactNode {
  return useIsDesktop() ? (
    <Screen
      {...screenProps}
      action={actions.at(-1)}
      accessory={[editAction, ...actions.slice(0, -1)].map(
        action =>
          action && (
            <Button
              key={action.label}
              variant="secondary"
              size="compact"
              {...action}
            />
          ),
      )}
    />
  ) : (
    <Screen
      {...screenProps}
      action={editAction}
      footer={actions.length > 0 && <ButtonBar buttons={actions} />}
    />
  );
}
