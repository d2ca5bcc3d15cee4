import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { type NativeScrollEvent } from 'react-native';
import type { StreamRow } from '@/hooks/chat/useChatHistory';
import { View } from '@/components/ui';

export interface ScrollerHandle {
  scrollToEnd(): void;
}

export interface ScrollerProps {
  /** Oldest first. */
  rows: StreamRow[];
  renderRow(row: StreamRow): ReactElement;
  header: ReactElement;
  /** A row to bring to the middle, each time that this object changes. */
  target?: { key: string };
  /** The row to open at, in place of the end. */
  startKey?: string;
  onVisible(keys: string[]): void;
  onNearStart(): void;
  onNearEnd(isNear: boolean): void;
  ref: Ref<ScrollerHandle>;
}

const FROM_BOTTOM = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

/** A row counts once it is whole on screen, or fills this much of it. */
const ON_SCREEN = { viewAreaCoveragePercentThreshold: 10 };

/** For 100 ms after its first layout, FlashList keeps returning to the position that it started at. */
const SETTLE_MS = 150;

const isNearEnd = ({ contentOffset, contentSize, layoutMeasurement: { height } }: NativeScrollEvent) =>
  contentSize.height - contentOffset.y < 1.5 * height;

/** A list that starts at its end, and holds still when rows are added above. */
export function MessageScroller(props: ScrollerProps) {
  const { rows, renderRow, header, target, startKey, onVisible, onNearStart, onNearEnd, ref } = props;
  const list = useRef<FlashListRef<StreamRow>>(null);
  const [isLaidOut, setLaidOut] = useState(false);
  useImperativeHandle(ref, () => ({ scrollToEnd: () => list.current?.scrollToEnd({ animated: false }) }), []);

  const showTarget = useEffectEvent(() => {
    const item = rows.find(({ key }) => key === target?.key);
    if (item) list.current?.scrollToItem({ item, viewPosition: 0.5 });
  });
  useEffect(() => {
    const timer = isLaidOut && target ? setTimeout(() => showTarget(), SETTLE_MS) : undefined;
    return () => clearTimeout(timer);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- an effect event is not a dependency
  }, [target, isLaidOut]);

  // A list that fits never scrolls, so FlashList keeps its guess at the opening offset and misjudges what is in view.
  const fits = () =>
    !!list.current && list.current.getChildContainerDimensions().height <= list.current.getWindowSize().height;
  useEffect(() => {
    if (isLaidOut && fits()) onVisible(rows.map(({ key }) => key));
  }, [rows, isLaidOut, onVisible]);

  const startAt = rows.findIndex(({ key }) => key === startKey);
  return (
    <FlashList
      key={startKey}
      ref={list}
      initialScrollIndex={startAt < 0 ? undefined : startAt}
      viewabilityConfig={ON_SCREEN}
      onViewableItemsChanged={({ viewableItems }) => fits() || onVisible(viewableItems.map(({ key }) => key))}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => (row.message ? 'message' : 'day')}
      renderItem={({ item }) => renderRow(item)}
      maintainVisibleContentPosition={FROM_BOTTOM}
      ListHeaderComponent={header}
      ListFooterComponent={<View className="h-2" />}
      onStartReached={onNearStart}
      onStartReachedThreshold={1}
      onLoad={() => setLaidOut(true)}
      onScroll={({ nativeEvent }) => onNearEnd(isNearEnd(nativeEvent))}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
    />
  );
}
