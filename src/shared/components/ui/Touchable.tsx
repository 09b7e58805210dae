import {useState, type ReactNode, type Ref} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewInstance,
  type ViewStyle,
} from 'react-native';
import type {RouteTarget} from '../../../app/navigation/route.types';
import {useRouteLink} from '../../hooks/useAppNavigation';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  ref?: Ref<ViewInstance>;
  /** Makes the control a link, which has a real URL in browsers. */
  link?: RouteTarget;
  style?: StyleProp<ViewStyle>;
  /** Applied while hovered or pressed. */
  activeStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** With a style function, react-native-web's Pressable would also render at each focus and blur. */
function FeedbackPressable({
  style,
  activeStyle,
  ...pressableProps
}: Omit<TouchableProps, 'link'>): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const [isHovered, setIsHovered] = useState(false);
  const [feedbackHandlers] = useState(() => ({
    onPressIn: () => setIsPressed(true),
    onPressOut: () => setIsPressed(false),
    onHoverIn: () => setIsHovered(true),
    onHoverOut: () => setIsHovered(false),
  }));
  return (
    <Pressable
      role="button"
      {...feedbackHandlers}
      {...pressableProps}
      style={[
        style,
        (isPressed || isHovered) && !pressableProps.disabled && activeStyle,
        isPressed && styles.pressed,
      ]}
    />
  );
}

function LinkPressable({
  link,
  onPress,
  ...touchableProps
}: TouchableProps & {link: RouteTarget}): ReactNode {
  const linkProps = useRouteLink(link);
  return (
    <FeedbackPressable
      {...linkProps}
      {...touchableProps}
      onPress={event => {
        linkProps.onPress(event);
        onPress?.(event);
      }}
    />
  );
}

/** The base of every control: a button or link with hover and press feedback. */
export function Touchable({
  link,
  ...touchableProps
}: TouchableProps): ReactNode {
  return link && !touchableProps.disabled ? (
    <LinkPressable link={link} {...touchableProps} />
  ) : (
    <FeedbackPressable {...touchableProps} />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.8},
});
