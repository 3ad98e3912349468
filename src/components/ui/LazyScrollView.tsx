import { Children, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

/** In dp. A height is 0 until the first layout. */
interface ScrollMetrics {
  offset: number;
  viewportHeight: number;
  contentHeight: number;
}

interface Props {
  /** How many children to mount at a time. They should fill about one screen. */
  batchSize: number;
  /** How many children to mount at first. The default is one batch. */
  initialCount?: number;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
  contentRef?: Ref<View>;
  children: ReactNode;
}

/**
 * Mounts its children in batches, to one screen below the viewport. Unlike a FlatList it unmounts
 * none, so a row keeps its state, such as an open sheet, when the device rotates.
 */
export default function LazyScrollView(props: Props): ReactElement {
  const { batchSize, initialCount = batchSize, contentStyle, scrollRef, contentRef } = props;
  const items = Children.toArray(props.children);
  const [mountedCount, setMountedCount] = useState(initialCount);
  // Once all are mounted, inserting a child must not push the last one past `mountedCount`.
  if (mountedCount >= items.length && mountedCount !== Infinity) {
    setMountedCount(Infinity);
  }
  const metricsRef = useRef<ScrollMetrics>({ offset: 0, viewportHeight: 0, contentHeight: 0 });

  function updateMetrics(changes: Partial<ScrollMetrics>): void {
    const { offset, viewportHeight, contentHeight } = Object.assign(metricsRef.current, changes);
    const isEndNear = contentHeight > 0 && contentHeight < offset + 2 * viewportHeight;
    if (isEndNear && mountedCount < items.length) {
      setMountedCount(mountedCount + batchSize);
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      testID="lazy-scroll-view"
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y })}
      onLayout={({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height })}
      onContentSizeChange={(_width, contentHeight) => updateMetrics({ contentHeight })}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        {items.slice(0, mountedCount)}
      </View>
    </ScrollView>
  );
}
