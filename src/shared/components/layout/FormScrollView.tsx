import {
  useCallback,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import {
  ScrollView,
  type ScrollViewInstance,
  type ScrollViewProps,
  type ViewInstance,
} from 'react-native';
import {spacing} from '../../../theme';
import {ScrollToFieldContext} from './screenContexts';

interface FormScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollViewInstance>;
}

/** A ScrollView that brings a Field into view when it gets an error. */
export function FormScrollView({
  ref,
  children,
  ...scrollViewProps
}: FormScrollViewProps): ReactNode {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const viewportRef = useRef({top: 0, height: 0});
  const isScheduledRef = useRef(false);
  useImperativeHandle(ref, () => scrollRef.current as ScrollViewInstance, []);

  const scrollToField = useCallback((field: ViewInstance) => {
    // Of the fields that get an error in one frame, the first is shown.
    if (isScheduledRef.current) {
      return;
    }
    isScheduledRef.current = true;
    requestAnimationFrame(() => {
      isScheduledRef.current = false;
      const content = scrollRef.current?.getInnerViewRef();
      if (content) {
        field.measureLayout(content, (_left, top, _width, height) => {
          const viewport = viewportRef.current;
          const minimumTop = top + height + spacing.sm - viewport.height;
          scrollRef.current?.scrollTo({
            y: Math.min(top - spacing.sm, Math.max(viewport.top, minimumTop)),
          });
        });
      }
    });
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({nativeEvent}) => {
        viewportRef.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({nativeEvent}) => {
        viewportRef.current.height = nativeEvent.layout.height;
      }}
      {...scrollViewProps}>
      <ScrollToFieldContext value={scrollToField}>
        {children}
      </ScrollToFieldContext>
    </ScrollView>
  );
}
