import 'react-native';
import type {ReactElement} from 'react';

// The additions of react-native-web, which `react-native` names in a browser.
declare module 'react-native' {
  /** Creates a DOM element from React Native styles and accessibility props. Undefined on phones. */
  export function unstable_createElement(
    tagName: string,
    props: object,
  ): ReactElement;
}
