import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, TextInput, type ScrollViewProps } from 'react-native';
import { spacing } from '../design-system/tokens/layout';
import { useScrollProps, type ScrollOptions } from '../hooks/useScrollProps';

/** Keeps the error message below a field visible. */
const FIELD_MARGIN = spacing.xxl;

/** When the keyboard shrinks a scroll view, Android keeps the focused field in view; iOS does not. */
function revealFocusedInput(scrollView: ScrollView, offset: number, height: number): void {
  const nativeScrollView = scrollView.getNativeScrollRef();
  if (!nativeScrollView) return;
  TextInput.State.currentlyFocusedInput()?.measureLayout(
    nativeScrollView,
    (_left, top, _width, inputHeight) => {
      const minOffset = top + inputHeight + FIELD_MARGIN - height;
      if (minOffset > offset) scrollView.scrollTo({ y: minOffset });
    },
  );
}

/** The scrolling body of a screen: gutters, a gap between children, and padding for floating bars. */
export function ScreenScrollView({
  onRefresh,
  hasFloatingBar,
  ...props
}: ScrollOptions & ScrollViewProps): ReactNode {
  const { contentContainerStyle, ...scrollProps } = useScrollProps({ onRefresh, hasFloatingBar });
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  useScrollToTop(scrollViewRef);

  return (
    <ScrollView
      ref={scrollViewRef}
      {...scrollProps}
      {...props}
      contentContainerStyle={[styles.content, contentContainerStyle, props.contentContainerStyle]}
      onScroll={event => {
        offsetRef.current = event.nativeEvent.contentOffset.y;
        props.onScroll?.(event);
      }}
      onLayout={event => {
        if (Platform.OS === 'ios' && scrollViewRef.current) {
          revealFocusedInput(
            scrollViewRef.current,
            offsetRef.current,
            event.nativeEvent.layout.height,
          );
        }
        props.onLayout?.(event);
      }}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.md } });
