import type {ReactNode} from 'react';
import {
  Platform,
  unstable_createElement,
  View,
  type ViewProps,
} from 'react-native';
import {createClassStyle} from '../../utils/style.utils';

const BOX_STYLE = createClassStyle('box');

export type BoxProps = Pick<
  ViewProps,
  | 'accessible'
  | 'aria-hidden'
  | 'aria-label'
  | 'aria-live'
  | 'children'
  | 'role'
  | 'style'
>;

function BrowserBox(props: BoxProps): ReactNode {
  return unstable_createElement('div', {
    ...props,
    accessible: undefined,
    style: [BOX_STYLE, props.style],
  });
}

/**
 * A View without a ref, events or absolutely positioned children. In a browser it is a plain element,
 * because react-native-web's View has about ten hooks and is a paint layer of its own.
 */
export const Box: (props: BoxProps) => ReactNode =
  Platform.OS === 'web' ? BrowserBox : View;
