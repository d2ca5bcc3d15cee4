import type { SessionRow } from '../tables';

const TABS_KEPT = 100;

type Tab = [name: string, isOpen: boolean];

/**
 * The session's columns once a tab has been seen, or has closed. A reloaded page has a new name, and a closed one is
 * remembered, so the result is the same in whichever order the reports arrive.
 */
export function withTab(session: Pick<SessionRow, 'tabs' | 'closedAt'>, [name, isOpen]: Tab, now: number) {
  const before: Tab[] = JSON.parse(session.tabs);
  const isKnown = before.some(([other]) => other === name);
  const tabs = isKnown
    ? before.map(([other, wasOpen]): Tab => [other, wasOpen && (other !== name || isOpen)])
    : [...before, [name, isOpen] as Tab];
  const [open, closed] = [tabs.filter((tab) => tab[1]), tabs.filter((tab) => !tab[1])];
  return {
    tabs: JSON.stringify([...closed, ...open].slice(-TABS_KEPT)),
    closedAt: open.length > 0 ? null : (session.closedAt ?? now),
  };
}
