import { startTransition, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Dimensions } from 'react-native';
import type { StreamRow } from '@/hooks/chat/useChatHistory';
import type { ScrollerProps } from './MessageScroller';

/** Sizes in pixels, on the small side, so that a screenful errs towards too many rows. */
const LEAST = { headerAndComposer: 120, dayRow: 34, messageRow: 60, line: 20, character: 6.5, besideText: 84 };

/** How many of the last rows it takes to fill the window. */
function countScreenful(rows: StreamRow[]): number {
  const { width, height } = Dimensions.get('window');
  let count = 0;
  for (let room = height - LEAST.headerAndComposer; room > 0 && count < rows.length; count++) {
    const { message } = rows.at(-1 - count)!;
    const moreLines = Math.floor(((message?.body.length ?? 0) * LEAST.character) / (width - LEAST.besideText));
    room -= message ? LEAST.messageRow + moreLines * LEAST.line : LEAST.dayRow;
  }
  return count;
}

/**
 * A reversed column scrolls from its end, so the browser itself starts there and holds still when rows are added above.
 * FlashList would measure each row by script, and reuses rows out of order, which scrambles selecting and tabbing.
 */
export function MessageScroller({ rows, renderRow, header, target, onNearStart, onNearEnd, ref }: ScrollerProps) {
  const scroller = useRef<HTMLDivElement>(null);
  const targetRow = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref, () => ({ scrollToEnd: () => scroller.current?.scrollTo({ top: 0 }) }), []);

  // One screenful is painted first, and the rest follows without holding it up.
  const [isFilled, setFilled] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setTimeout(() => startTransition(() => setFilled(true))));
    return () => cancelAnimationFrame(frame);
  }, []);
  const shown = isFilled || target ? rows : rows.slice(-countScreenful(rows));

  useEffect(() => void targetRow.current?.scrollIntoView({ block: 'center' }), [target]);

  function report({ scrollTop, scrollHeight, clientHeight }: HTMLElement) {
    const fromEnd = -scrollTop;
    onNearEnd(fromEnd < LEAST.messageRow);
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
