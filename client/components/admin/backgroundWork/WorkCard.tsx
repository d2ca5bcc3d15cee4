import type { WorkSummary } from '@muster/contract';
import { useState } from 'react';
import { Button, Card, Icon, ProgressBar, Text, Touchable, View } from '@/components/ui';
import { useResolveFailures } from '@/hooks/admin/useResolveFailures';
import { useOpen } from '@/hooks/useOpen';
import { askToConfirm } from '@/stores/prompts';

const CAUSES_AT_FIRST = 3;

const STATES = {
  failed: { words: 'failed', icon: 'error-outline', color: 'danger' },
  retrying: { words: 'failed so far, and tried again automatically', icon: 'sync-problem', color: 'danger' },
  waiting: { words: 'waiting', icon: 'schedule', color: 'muted' },
} as const;

function describeState({ state, count, progress }: WorkSummary): string {
  if (progress) return `${progress.done.toLocaleString()} of ${progress.total.toLocaleString()} done`;
  return `${count.toLocaleString()} ${STATES[state].words}`;
}

function Cause({ message, person }: WorkSummary['causes'][number]) {
  const { open } = useOpen();
  const text = (
    <Text size="detail" tone="muted">
      {message}
    </Text>
  );
  if (!person) return text;
  return (
    <Touchable role="link" className="min-h-11 justify-center" onPress={() => open(`/admin/people/${person.id}`)}>
      <Text tone="link">{person.name}</Text>
      {text}
    </Touchable>
  );
}

/** One kind of work in one state. With `personId`, its buttons act for that person only. */
export function WorkCard({ work, personId }: { work: WorkSummary; personId?: string }) {
  const { kind, label, state, count, progress, causes, can } = work;
  const [isExpanded, setExpanded] = useState(false);
  const shown = isExpanded ? causes : causes.slice(0, CAUSES_AT_FIRST);
  const retry = useResolveFailures({ kind, action: 'retry' }, personId);
  const dismiss = useResolveFailures({ kind, action: 'dismiss' }, personId);
  async function askToDismiss() {
    const message = `${label}: ${count.toLocaleString()} will be given up and taken off this list.`;
    if (await askToConfirm({ title: 'Dismiss failed work?', message, action: 'Dismiss', destructive: true }))
      dismiss.run();
  }
  return (
    <Card>
      <View className="flex-row gap-3">
        <Icon name={STATES[state].icon} color={STATES[state].color} />
        <View className="flex-1 gap-2">
          <View>
            <Text weight="medium">{label}</Text>
            <Text tone={STATES[state].color}>{describeState(work)}</Text>
          </View>
          {progress && <ProgressBar fraction={progress.done / progress.total} label={label} />}
          {shown.map(({ message, person }, at) => (
            <Cause key={at} message={message} person={personId ? null : person} />
          ))}
          {shown.length < causes.length && (
            <Button variant="ghost" label="Show more" className="self-start" onPress={() => setExpanded(true)} />
          )}
          {isExpanded && count > causes.length && (
            <Text size="detail" tone="muted">
              and {(count - causes.length).toLocaleString()} more
            </Text>
          )}
          {(can.retry || can.dismiss) && (
            <View className="flex-row flex-wrap gap-2">
              {can.retry && (
                <Button
                  variant="secondary"
                  icon="refresh"
                  label="Retry"
                  loading={retry.isPending}
                  onPress={() => retry.run()}
                />
              )}
              {can.dismiss && (
                <Button
                  variant="ghost"
                  label="Dismiss"
                  loading={dismiss.isPending}
                  onPress={() => void askToDismiss()}
                />
              )}
            </View>
          )}
        </View>
      </View>
    </Card>
  );
}
