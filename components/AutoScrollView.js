// A ScrollView that scrolls its ScrollTarget descendants into view, and keeps the focused one in view when the
// keyboard shrinks the viewport.
import { useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GUTTER } from '../constants/Metrics';
import { AutoScrollContext } from '../contexts/AutoScrollContext';
import { getRevealOffset } from '../utils/getRevealOffset';

export default function AutoScrollView({ contentStyle, children, ...scrollViewProps }) {
  const scrollViewRef = useRef(null);
  const contentViewRef = useRef(null);
  const focusedViewRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const controller = useMemo(
    () => ({
      setFocusedView(view) {
        focusedViewRef.current = view;
      },
      revealView(view) {
        const hasLayout = viewportRef.current.height > 0;
        if (!view || !hasLayout) return;
        view.measureLayout(contentViewRef.current, (left, top, width, height) => {
          const y = getRevealOffset(viewportRef.current, { top, height });
          if (y !== viewportRef.current.offset) scrollViewRef.current?.scrollTo({ y, animated: true });
        });
      },
    }),
    [],
  );

  function handleLayout(event) {
    viewportRef.current.height = event.nativeEvent.layout.height;
    controller.revealView(focusedViewRef.current);
  }

  function handleScroll(event) {
    viewportRef.current.offset = event.nativeEvent.contentOffset.y;
  }

  return (
    <AutoScrollContext value={controller}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onLayout={handleLayout}
        onScroll={handleScroll}
        {...scrollViewProps}
      >
        <View ref={contentViewRef} collapsable={false} style={[styles.content, contentStyle]}>
          {children}
        </View>
      </ScrollView>
    </AutoScrollContext>
  );
}

const styles = StyleSheet.create({
  content: { padding: GUTTER },
});
