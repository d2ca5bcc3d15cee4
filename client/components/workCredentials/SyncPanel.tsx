import { type SyncStatus } from '@muster/contract';
import { Button, FieldFrame, Loaded, Notice, Placeholder, Segmented, Text } from '@/components/ui';
import { useScheduleSync } from '@/hooks/workCredentials/useScheduleSync';
import { useSync } from '@/hooks/workCredentials/useSync';
import { useSyncStatus } from '@/hooks/workCredentials/useSyncStatus';
import { messageOf } from '@/services/api';
import { LastSyncSummary } from './LastSyncCard';
import { SyncPreviewList } from './SyncPreviewList';

const INTERVALS = { 0: 'Off', 1: 'Hourly', 6: 'Every 6 hours', 24: 'Daily' };

function Schedule({ everyHours, canSchedule }: SyncStatus) {
  const change = useScheduleSync();
  if (!canSchedule) {
    return <Text tone="muted">Apply one preview with these settings. After that, the sync can run by itself.</Text>;
  }
  return (
    <FieldFrame
      label="Sync by itself"
      hint="It stops and asks if it finds nobody or would disable or move over 10% of people."
    >
      <Segmented<string> label="Sync by itself" options={INTERVALS} value={String(everyHours)} onChange={change.run} />
    </FieldFrame>
  );
}

function PreviewAndApply() {
  const { preview, apply, loadPreview, ...reviewing } = useSync();
  const { data } = preview;
  const error = preview.error ?? apply.error;
  const problem = <Notice text={error && messageOf(error)} />;
  return (
    <>
      <Button
        variant={data ? 'secondary' : 'primary'}
        label={data ? 'Preview again' : 'Preview sync'}
        loading={preview.isPending}
        disabled={apply.isPending}
        onPress={loadPreview}
      />
      {!data && problem}
      {data && (
        <SyncPreviewList preview={data} {...reviewing}>
          <Notice text={data.warning} />
          {problem}
          {data.counts.found > 0 && (
            <Button label="Apply this sync" loading={apply.isPending} onPress={() => apply.mutate(data)} />
          )}
        </SyncPreviewList>
      )}
    </>
  );
}

export function SyncPanel({ onSetUp }: { onSetUp(): void }) {
  const query = useSyncStatus();
  return (
    <Loaded query={query}>
      {(status) =>
        status.enabled ? (
          <>
            <LastSyncSummary {...status} />
            <Schedule {...status} />
            <PreviewAndApply />
          </>
        ) : (
          <Placeholder
            icon="sync-disabled"
            title="No directory is connected"
            message="Connect one to bring in joiners, changes and leavers."
            action={{ label: 'Set up the connection', onPress: onSetUp }}
          />
        )
      }
    </Loaded>
  );
}
