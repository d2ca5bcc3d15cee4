import type { SiteChange } from '@muster/contract';
import { useState, type ReactNode } from 'react';
import { NumberedLine } from '@/components/files/LineProblems';
import { Button, Figure, Text, View } from '@/components/ui';
import { saveRows } from '@/services/files/csv';
import { toast } from '@/services/toast';
import { joinDetails } from '@/utils/text';

const MAX_SHOWN = 200;

export interface PreviewRow {
  line?: number | null;
  name: string;
  email?: string | null;
  notes: string[];
}

/** People or sites, with what would happen to each. `count` may be larger than the rows at hand. */
export function PreviewRows({ rows, count = rows.length }: { rows: PreviewRow[]; count?: number }) {
  const shown = rows.slice(0, MAX_SHOWN);
  return (
    <View>
      {shown.map(({ line = null, name, email, notes }, at) => (
        <NumberedLine key={at} line={line}>
          <Text weight="medium">{name}</Text>
          <Text size="detail" tone="muted">
            {joinDetails(!notes.some((note) => email && note.includes(email)) && email, ...notes)}
          </Text>
        </NumberedLine>
      ))}
      {count > shown.length && <Text tone="muted">And {(count - shown.length).toLocaleString()} more.</Text>}
    </View>
  );
}

export function LeaverRows({ rows }: { rows: PreviewRow[] }) {
  const cells = () => rows.map(({ name, email, notes }) => [name, email ?? null, notes.join('; ')]);
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text tone="muted" className="shrink">
          These people are disabled and signed out. Their chats and tasks are kept.
        </Text>
        <Button
          variant="secondary"
          icon="download"
          label="Download leavers"
          onPress={() => saveRows('leavers.csv', ['Name', 'E-mail', 'Details'], cells()).catch(toast.problem)}
        />
      </View>
      <PreviewRows rows={rows} />
    </View>
  );
}

export interface PreviewTab {
  label: string;
  count: number;
  content: ReactNode;
  /** Of the tabs that count anything, the one with the highest urgency opens first. From 2, its count is red. */
  urgency?: number;
  showsZero?: boolean;
}

export const siteTabs = (sites: SiteChange[]): PreviewTab[] =>
  [true, false].map((areNew) => {
    const rows = sites.filter(({ isNew }) => isNew === areNew);
    return { label: areNew ? 'New sites' : 'Changed sites', count: rows.length, content: <PreviewRows rows={rows} /> };
  });

/** What an import or a sync would do: a count of each kind of change, and the rows of the kind that is chosen. */
export function ChangePreview({ tabs, children }: { tabs: PreviewTab[]; children?: ReactNode }) {
  const [chosen, choose] = useState<string>();
  const filled = tabs.filter(({ count }) => count > 0).sort((a, b) => (b.urgency ?? 0) - (a.urgency ?? 0));
  const open = filled.find(({ label }) => label === chosen) ?? filled[0];
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap gap-2">
        {tabs
          .filter(({ count, showsZero }) => count > 0 || showsZero)
          .map(({ label, count, urgency = 0 }) => (
            <Figure
              key={label}
              label={label}
              count={count}
              warns={urgency >= 2}
              selected={label === open?.label}
              onPress={count > 0 ? () => choose(label) : undefined}
            />
          ))}
      </View>
      {children}
      <View key={open?.label}>{open?.content}</View>
    </View>
  );
}
