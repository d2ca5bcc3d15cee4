const WINDOW_MS = 300;
const RADIUS = 16;

let last: { x: number; y: number; at: number } | undefined;

/**
 * Whether a press is the second half of a double tap. It goes by place, not by control: after the first tap another
 * control may lie under the finger, such as the next task's tick. A key or a screen reader gives no place.
 */
export function isSecondTap(x?: number, y?: number): boolean {
  if (!x || !y) return false;
  const at = performance.now();
  if (last && at - last.at < WINDOW_MS && Math.hypot(x - last.x, y - last.y) < RADIUS) return true;
  last = { x, y, at };
  return false;
}

export const forgetLastTap = () => void (last = undefined);
