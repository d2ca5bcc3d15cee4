import { startTransition, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Dimensions } from 'react-native';
import type { ScrollerProps } from './MessageScroller';

/** No message is lower than this, and the header and composer take at least `CHROME` of the window. */
const LEAST_ROW_HEIGHT = 60;
const CHROME = 120;

/**
 * A reversed column scrolls from its end, so the browser itself starts there and holds still when rows are added above.
 * FlashList would measure each row by script, and reuses rows out of order, which scrambles selecting and tabbing.
 */
export function MessageScroller({ rows, renderRow, header, target, onNearStart, onNearEnd, ref }: ScrollerProps) {
  const scroller = useRef<HTMLDivElement>(null);
  const targetRow = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref, () => ({ scrollToEnd: () => scroller.current?.scrollTo({ top: 0 }) }), []);

  // One screenful is painted first, and the rest follows without holding it up.
  const [screenful] = useState(() => Math.ceil((Dimensions.get('window').height - CHROME) / LEAST_ROW_HEIGHT));
  const [isFilled, setFilled] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setFilled(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  const shown = isFilled || target ? rows : rows.slice(-screenful);

  useEffect(() => void targetRow.current?.scrollIntoView({ block: 'center' }), [target]);

  function report({ scrollTop, scrollHeight, clientHeight }: HTMLElement) {
    const fromEnd = -scrollTop;
    onNearEnd(fromEnd < LEAST_ROW_HEIGHT);
    if (isFilled && scrollHeight - fromEnd < 2 * clientHeight) onNearStart();
  }

  return (
    <div
      ref={scroller}
      role="log"
      aria-live="off"
      aria-label="Messages"
      tabIndex={0}
      onScroll={({ currentTarget }) => report(currentTarget)}
      className="box flex-1 flex-col-reverse overflow-y-auto outline-none"
    >
      <div className="shrink-0 pb-2">
        {/* The browser holds the topmost thing in view still, which must be a message. */}
        <div className="[overflow-anchor:none]">{shown.length === rows.length && header}</div>
        {shown.map((row) => (
          <div key={row.key} ref={row.key === target?.key ? targetRow : undefined}>
            {renderRow(row)}
          </div>
        ))}
      </div>
    </div>
  );
}
