// A view inside an AutoScrollView. It stays in view while `isFocused`, and scrolls into view whenever
// `revealRequest` changes to a truthy value.
import { useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { AutoScrollContext } from '../contexts/AutoScrollContext';

export default function ScrollTarget({ isFocused = false, revealRequest, ...viewProps }) {
  const { revealView, setFocusedView } = useContext(AutoScrollContext);
  const viewRef = useRef(null);

  useEffect(() => {
    if (revealRequest) revealView(viewRef.current);
  }, [revealRequest, revealView]);

  useEffect(() => {
    if (!isFocused) return undefined;
    setFocusedView(viewRef.current);
    revealView(viewRef.current);
    return () => setFocusedView(null);
  }, [isFocused, revealView, setFocusedView]);

  function handleLayout() {
    if (isFocused) revealView(viewRef.current);
  }

  return <View ref={viewRef} onLayout={handleLayout} {...viewProps} />;
}
