import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

const SLOP = 12;

export interface DragPoint {
  x: number;
  y: number;
  /** How far right of where it began. */
  dx: number;
}

interface Handlers {
  enabled: boolean;
  onMove(point: DragPoint): void;
  /** Without a point, something else took the gesture. */
  onEnd(point?: DragPoint): void;
}

/** Props for a view that is dragged sideways. Taps and vertical scrolling pass through. */
export function useSideDrag({ enabled, onMove, onEnd }: Handlers) {
  const gesture = useRef({ x: 0, y: 0, dragged: false });
  const pointOf = ({ nativeEvent: { pageX: x, pageY: y } }: GestureResponderEvent) => ({
    x,
    y,
    dx: x - gesture.current.x,
  });
  const props: ViewProps = {
    onStartShouldSetResponderCapture(event) {
      gesture.current = { ...pointOf(event), dragged: false };
      return false;
    },
    onMoveShouldSetResponderCapture(event) {
      const { dx, y } = pointOf(event);
      return enabled && Math.abs(dx) > Math.max(SLOP, Math.abs(y - gesture.current.y));
    },
    onResponderGrant: () => (gesture.current.dragged = true),
    onResponderMove: (event) => onMove(pointOf(event)),
    onResponderRelease(event) {
      onEnd(pointOf(event));
      setTimeout(() => (gesture.current.dragged = false));
    },
    onResponderTerminate: () => onEnd(),
    onResponderTerminationRequest: () => false,
  };
  // A browser follows a drag with a click.
  return { props, unlessDragged: (press: () => void) => () => gesture.current.dragged || press() };
}
