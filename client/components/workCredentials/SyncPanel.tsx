import { ldapRoutes, MINUTE, type SyncPreview, type SyncStatus } from '@muster/contract';
import { useMutation } from '@tanstack/react-query';
import { Button, FieldFrame, Loaded, Notice, Placeholder, Segmented, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useApiQuery } from '@/hooks/useApiQuery';
import { api, messageOf } from '@/services/api';
import { queryClient, storeAnswer } from '@/services/offline/cache';
import { toast } from '@/services/toast';
import { askToConfirm } from '@/stores/prompts';
import { countOf } from '@/utils/text';
import { LastSyncSummary } from './LastSyncCard';
import { SyncPreviewList } from './SyncPreviewList';

const PATIENT = { timeout: 10 * MINUTE };
const INTERVALS = { 0: 'Off', 1: 'Hourly', 6: 'Every 6 hours', 24: 'Daily' };

function Schedule({ everyHours, canSchedule }: SyncStatus) {
  const change = useAction(async (hours: string) => {
    const body = { everyHours: Number(hours) as SyncStatus['everyHours'] };
    storeAnswer(ldapRoutes.syncStatus, {}, await api(ldapRoutes.schedule, { body }));
  });
  if (!canSchedule) {
    return <Text tone="muted">Apply one preview with these settings. After that, the sync can run by itself.</Text>;
  }
  return (
    <FieldFrame label="Sync by itself" hint="It stops and asks if it finds nobody or would disable over 10% of people.">
      <Segmented<string> label="Sync by itself" options={INTERVALS} value={String(everyHours)} onChange={change.run} />
    </FieldFrame>
  );
}

function PreviewAndApply() {
  const preview = useMutation({ mutationFn: () => api(ldapRoutes.preview, {}, PATIENT) });
  const apply = useMutation({
    async mutationFn({ ticket, warning, counts }: SyncPreview) {
      const action = `Disable ${countOf(counts.leavers, 'person', 'people')}`;
      if (warning && !(await askToConfirm({ title: `${action}?`, message: warning, action, destructive: true })))
        return;
      await api(ldapRoutes.sync, { body: { ticket, confirmed: !!warning } }, PATIENT);
      // A sync changes people wherever they are shown.
      await queryClient.invalidateQueries();
      preview.reset();
      toast.done('Sync finished');
    },
  });
  function look() {
    apply.reset();
    preview.mutate();
  }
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
        onPress={look}
      />
      {!data && problem}
      {data && (
        <SyncPreviewList preview={data} onReviewed={look}>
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
  const query = useApiQuery(ldapRoutes.syncStatus, {}, { alwaysFresh: true });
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
