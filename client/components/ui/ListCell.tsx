import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * FlashList's cell. A browser reports a row's size a moment late, and FlashList throws if the list has by then become
 * shorter than that row's old place. So the size goes to the row's present place, or nowhere.
 */
export function ListCell({ onLayout, ...props }: ViewProps) {
  const latest = useRef(onLayout);
  useLayoutEffect(() => {
    latest.current = onLayout;
    return () => void (latest.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => latest.current?.(event)} />;
}
