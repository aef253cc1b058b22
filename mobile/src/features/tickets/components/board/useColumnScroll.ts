import {useEffect, useRef, useState, type RefObject} from 'react';
import type {ScrollView, ScrollViewProps} from 'react-native';

const EDGE_SCROLL_INTERVAL_MS = 600;

interface ColumnScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  handleScroll: ScrollViewProps['onScroll'];
  getScrollX: () => number;
  scrollToColumn: (index: number) => void;
  /** Scrolls one column per interval until it is called with 0. */
  setEdgeDirection: (direction: -1 | 0 | 1) => void;
}

export function useColumnScroll(columnStride: number): ColumnScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollX = useRef(0);
  const [edgeDirection, setEdgeDirection] = useState<-1 | 0 | 1>(0);

  useEffect(() => {
    if (edgeDirection === 0) return;
    const timer = setInterval(() => {
      const index = Math.round(scrollX.current / columnStride) + edgeDirection;
      scrollViewRef.current?.scrollTo({x: Math.max(0, index) * columnStride});
    }, EDGE_SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [edgeDirection, columnStride]);

  return {
    scrollViewRef,
    handleScroll: ({nativeEvent}) => {
      scrollX.current = nativeEvent.contentOffset.x;
    },
    getScrollX: () => scrollX.current,
    scrollToColumn: index =>
      scrollViewRef.current?.scrollTo({x: index * columnStride}),
    setEdgeDirection,
  };
}
