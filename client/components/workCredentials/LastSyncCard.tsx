import { type SyncCounts, type SyncStatus } from '@muster/contract';
import type { ReactNode } from 'react';
import { Button, Card, Icon, Text, View } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useOpen } from '@/hooks/useOpen';
import { useSyncStatus } from '@/hooks/workCredentials/useSyncStatus';
import { formatMoment } from '@/utils/dates';
import { countOf, joinDetails } from '@/utils/text';

const OUTCOMES = {
  done: { title: 'Synced', icon: 'check-circle-outline', color: 'success' },
  held: { title: 'Stopped for your review', icon: 'pause-circle-outline', color: 'danger' },
  failed: { title: 'Failed', icon: 'error-outline', color: 'danger' },
} as const;

const describe = ({ joiners, changes, leavers, moves, problems }: SyncCounts) =>
  joinDetails(
    countOf(joiners, 'joiner'),
    countOf(changes, 'change'),
    countOf(leavers, 'leaver'),
    moves > 0 && countOf(moves, 'move'),
    problems > 0 && countOf(problems, 'problem'),
  );

export function LastSyncSummary({ last, children }: Pick<SyncStatus, 'last'> & { children?: ReactNode }) {
  const now = useNow();
  return (
    <Card>
      <Text size="row">Last sync</Text>
      {last ? (
        <View className="flex-row gap-3">
          <Icon name={OUTCOMES[last.outcome].icon} color={OUTCOMES[last.outcome].color} />
          <View className="flex-1">
            <Text weight="medium">{joinDetails(OUTCOMES[last.outcome].title, formatMoment(last.at, now))}</Text>
            <Text tone="muted">{last.message ?? (last.counts && describe(last.counts))}</Text>
          </View>
        </View>
      ) : (
        <Text tone="muted">No directory has been synced yet.</Text>
      )}
      {children}
    </Card>
  );
}

export function LastSyncCard() {
  const { open } = useOpen();
  const status = useSyncStatus().data;
  if (!status) return null;
  return (
    <LastSyncSummary last={status.last}>
      {status.enabled && status.everyHours === 0 && <Text tone="muted">It does not run by itself.</Text>}
      <Button
        variant="secondary"
        icon="sync"
        label={status.enabled ? 'Open sync' : 'Connect LDAP or Active Directory'}
        className="self-start"
        onPress={() => open('/admin/work-credentials')}
      />
    </LastSyncSummary>
  );
}
