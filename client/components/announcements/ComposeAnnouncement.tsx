import { DepartmentPicker } from '@/components/directory/DepartmentPicker';
import { Button, FieldFrame, Notice, PageHeader, Screen, ScrollBody, Segmented, TextField } from '@/components/ui';
import { usePublishAnnouncement } from '@/hooks/announcements/usePublishAnnouncement';
import { useKeptAtSwitch } from '@/hooks/useKeptAtSwitch';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

const REACHES = { everyone: 'Everyone', departments: 'Departments' };
const PRIORITIES = { normal: 'Normal', alert: 'Alert' };
const PRIORITY_HINTS = {
  normal: 'Appears in the feed without a notification.',
  alert: 'Is highlighted, and notifies people whatever chats they have muted.',
};

function ComposeForm() {
  const [reach, setReach] = useKeptAtSwitch<keyof typeof REACHES>('announcement:reach', 'everyone');
  const isToAll = reach === 'everyone';
  const form = usePublishAnnouncement(isToAll);
  const { title, body, audience, priority } = form.values;
  useLeaveGuard(title + body !== '' && !form.isPending && !form.result);

  return (
    <ScrollBody>
      <TextField label="Title" {...form.field('title')} />
      <TextField multiline label="Body" {...form.field('body')} />
      <FieldFrame label="Priority" hint={PRIORITY_HINTS[priority]}>
        <Segmented
          label="Priority"
          options={PRIORITIES}
          value={priority}
          onChange={(chosen) => form.set({ priority: chosen })}
        />
      </FieldFrame>
      <FieldFrame label="Audience" error={isToAll ? undefined : form.errors.audience}>
        <Segmented label="Audience" options={REACHES} value={reach} onChange={setReach} />
        {!isToAll && <DepartmentPicker chosen={audience} onChange={(chosen) => form.set({ audience: chosen })} />}
      </FieldFrame>
      <Notice variant="info" text={`Goes to ${form.recipients}`} />
      <Notice text={form.problem} />
      <Button label="Publish" icon="campaign" loading={form.isPending} onPress={form.submit} />
    </ScrollBody>
  );
}

export function ComposeAnnouncement() {
  return (
    <Screen header={<PageHeader title="Compose" back="/announcements" besideList />}>
      <ComposeForm />
    </Screen>
  );
}
