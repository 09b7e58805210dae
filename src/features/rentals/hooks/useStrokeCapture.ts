import {useContext, useEffect, useRef, useState} from 'react';
import type {GestureResponderEvent, ViewProps} from 'react-native';
import {SIGNATURE_VIEW_BOX} from '@frondlet/core/documents';
import {
  formatStroke,
  type Stroke,
  type StrokePoint,
} from '@frondlet/core/signatures';
import {ScrollLockContext} from '../../../shared/components';

type Touch = GestureResponderEvent['nativeEvent'];

interface Gesture {
  touchId: Touch['identifier'];
  /** The pad's page position. Android reports locationX relative to whichever view is under the finger. */
  originX: number;
  originY: number;
  points: StrokePoint[];
}

export interface StrokeCapture {
  /** The path of the stroke that is being drawn. */
  activePath: string;
  viewProps: ViewProps;
}

/** Tracks one pointer over a view that has the view box's aspect ratio. */
export function useStrokeCapture(
  onStroke: (stroke: Stroke) => void,
): StrokeCapture {
  const setIsScrollLocked = useContext(ScrollLockContext);
  const scaleRef = useRef(1);
  const gestureRef = useRef<Gesture>(undefined);
  const [activePath, setActivePath] = useState('');

  useEffect(() => () => setIsScrollLocked?.(false), [setIsScrollLocked]);

  function addPoint({nativeEvent}: GestureResponderEvent): void {
    const gesture = gestureRef.current;
    const touch = nativeEvent.changedTouches.find(
      ({identifier}) => identifier === gesture?.touchId,
    );
    if (gesture && touch) {
      gesture.points.push({
        x: (touch.pageX - gesture.originX) * scaleRef.current,
        y: (touch.pageY - gesture.originY) * scaleRef.current,
      });
      setActivePath(formatStroke(gesture.points));
    }
  }

  function startStroke(event: GestureResponderEvent): boolean {
    const {identifier, pageX, pageY, locationX, locationY} = event.nativeEvent;
    gestureRef.current = {
      touchId: identifier,
      originX: pageX - locationX,
      originY: pageY - locationY,
      points: [],
    };
    setIsScrollLocked?.(true);
    addPoint(event);
    // Blocks Android's native scroll view until the lock has rendered.
    return true;
  }

  function finishStroke(): void {
    const points = gestureRef.current?.points ?? [];
    gestureRef.current = undefined;
    setIsScrollLocked?.(false);
    setActivePath('');
    if (points.length > 0) {
      onStroke(points);
    }
  }

  return {
    activePath,
    viewProps: {
      onLayout: ({nativeEvent: {layout}}) => {
        if (layout.width > 0) {
          scaleRef.current = SIGNATURE_VIEW_BOX.width / layout.width;
        }
      },
      onResponderGrant: startStroke,
      onResponderMove: addPoint,
      onResponderRelease: finishStroke,
      onResponderTerminate: finishStroke,
      onResponderTerminationRequest: () => false,
    },
  };
}
