// The scrolling body of a form above a StickyFooter. It scrolls its ScrollTarget descendants into view, and keeps
// the focused one in view when the keyboard shrinks the viewport.
import { useMemo, useRef } from 'react';

import { AutoScrollContext } from '../contexts/AutoScrollContext';
import { getRevealOffset } from '../utils/getRevealOffset';
import ScreenScrollView from './ScreenScrollView';

export default function AutoScrollView(scrollViewProps) {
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
        view?.measureLayout(contentViewRef.current, (left, top, width, height) => {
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
      <ScreenScrollView
        ref={scrollViewRef}
        innerViewRef={contentViewRef}
        bottomInset={0}
        scrollEventThrottle={16}
        onLayout={handleLayout}
        onScroll={handleScroll}
        {...scrollViewProps}
      />
    </AutoScrollContext>
  );
}
