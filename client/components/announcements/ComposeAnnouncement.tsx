import { announcementRoutes, directoryRoutes, newAnnouncementSchema, type Announcement } from '@muster/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { DepartmentPicker } from '@/components/directory/DepartmentPicker';
import { Button, FieldFrame, Notice, PageHeader, Screen, ScrollBody, Segmented, TextField } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useForm } from '@/hooks/useForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNewId } from '@/hooks/useNewId';
import { storeAnnouncement } from '@/services/announcements/live';
import { api } from '@/services/api';
import { askToConfirm } from '@/stores/prompts';
import { countOf } from '@/utils/text';

const REACHES = { everyone: 'Everyone', departments: 'Departments' };
const PRIORITIES = { normal: 'Normal', alert: 'Alert' };
const PRIORITY_HINTS = {
  normal: 'Appears in the feed without a notification.',
  alert: 'Is highlighted, and notifies people whatever chats they have muted.',
};

/** To the server no departments means everyone, which must not happen by forgetting to tick one. */
const toDepartments = newAnnouncementSchema.refine(({ audience }) => audience.length > 0, {
  path: ['audience'],
  message: 'Choose at least one department',
});

/** How many people are in these departments or, without any, in the directory. Unknown numbers do not hold up an alert. */
function useRecipients(departments?: string[]): string {
  const everyone = useApiQuery(directoryRoutes.search, { query: { size: 1 } }, { alwaysFresh: true }).data?.total;
  const sizes = useApiQuery(directoryRoutes.departments, {}, { alwaysFresh: true }).data?.items;
  const count = departments
    ? sizes?.reduce((sum, { name, size }) => sum + (departments.includes(name) ? size : 0), 0)
    : everyone;
  return count === undefined ? (departments?.join(', ') ?? 'everyone') : countOf(count, 'person', 'people');
}

function ComposeForm() {
  const [reach, setReach] = useState<keyof typeof REACHES>('everyone');
  const isToAll = reach === 'everyone';
  const form = useForm({
    initial: {
      id: useNewId(),
      title: '',
      body: '',
      audience: [] as string[],
      priority: 'normal' as Announcement['priority'],
    },
    schema: isToAll ? newAnnouncementSchema : toDepartments,
    toInput: (values) => (isToAll ? { ...values, audience: [] } : values),
    async onSubmit(body): Promise<boolean> {
      const question = {
        title: `Send this ${body.priority === 'alert' ? 'alert' : 'announcement'} to ${recipients}?`,
        message: 'It cannot be changed or taken back.',
        action: 'Send',
      };
      if (!(await askToConfirm(question))) return false;
      storeAnnouncement(await api(announcementRoutes.create, { body }));
      router.dismissTo('/announcements');
      return true;
    },
  });
  const { title, body, audience, priority } = form.values;
  const recipients = useRecipients(isToAll ? undefined : audience);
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
      <Notice variant="info" text={`Goes to ${recipients}`} />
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
