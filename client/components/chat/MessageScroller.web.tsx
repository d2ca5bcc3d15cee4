import { startTransition, useEffect, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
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

function reveal(list: HTMLElement | null, key: string | undefined, block: ScrollLogicalPosition) {
  if (key) list?.querySelector(`[data-key="${CSS.escape(key)}"]`)?.scrollIntoView({ block });
}

/** Returns a ref for each row. A row is on screen once half of it is, or a few lines of a long one. */
function useRowsOnScreen(onChange: (keys: string[]) => void) {
  const report = useRef(onChange);
  useEffect(() => void (report.current = onChange));
  const [observe] = useState(() => {
    const keys = new Set<string>();
    const observer = new IntersectionObserver(
      (entries) => {
        for (const { target, intersectionRatio, intersectionRect } of entries) {
          const isOnScreen = intersectionRatio >= 0.5 || intersectionRect.height >= LEAST.messageRow;
          keys[isOnScreen ? 'add' : 'delete']((target as HTMLElement).dataset.key!);
        }
        report.current([...keys]);
      },
      { threshold: [0, 0.1, 0.25, 0.5] },
    );
    return (row: HTMLDivElement) => {
      observer.observe(row);
      return () => {
        observer.unobserve(row);
        keys.delete(row.dataset.key!);
      };
    };
  });
  return observe;
}

/**
 * A reversed column scrolls from its end, so the browser itself starts there and holds still when rows are added above.
 * FlashList would measure each row by script, and reuses rows out of order, which scrambles selecting and tabbing.
 */
export function MessageScroller(props: ScrollerProps) {
  const { rows, renderRow, header, target, startKey, onVisible, onNearStart, onNearEnd, ref } = props;
  const scroller = useRef<HTMLDivElement>(null);
  const observe = useRowsOnScreen(onVisible);
  useImperativeHandle(ref, () => ({ scrollToEnd: () => scroller.current?.scrollTo({ top: 0 }) }), []);

  // One screenful is painted first, and the rest follows without holding it up.
  const [isFilled, setFilled] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setTimeout(() => startTransition(() => setFilled(true))));
    return () => cancelAnimationFrame(frame);
  }, []);
  const screenful = isFilled || target ? rows : rows.slice(-countScreenful(rows));
  const shown = startKey && !screenful.some(({ key }) => key === startKey) ? rows : screenful;

  // Before painting, so that the end is never on screen by accident.
  useLayoutEffect(() => reveal(scroller.current, startKey, 'start'), [startKey]);
  useLayoutEffect(() => reveal(scroller.current, target?.key, 'center'), [target]);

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
          <div key={row.key} data-key={row.key} ref={observe}>
            {renderRow(row)}
          </div>
        ))}
      </div>
    </div>
  );
}
