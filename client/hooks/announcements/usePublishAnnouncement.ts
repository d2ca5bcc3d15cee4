import { announcementRoutes, directoryRoutes, newAnnouncementSchema, type Announcement } from '@muster/contract';
import { router } from 'expo-router';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useForm } from '@/hooks/useForm';
import { storeAnnouncement } from '@/services/announcements/live';
import { api } from '@/services/api';
import { askToConfirm } from '@/stores/prompts';
import { countOf } from '@/utils/text';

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

export function usePublishAnnouncement(isToAll: boolean) {
  const form = useForm({
    keptAs: 'announcement',
    initial: {
      title: '',
      body: '',
      audience: [] as string[],
      priority: 'normal' as Announcement['priority'],
    },
    schema: isToAll ? newAnnouncementSchema : toDepartments,
    toInput: (values) => (isToAll ? { ...values, audience: [] } : values),
    async onSubmit(body, { id }): Promise<boolean> {
      const question = {
        title: `Send this ${body.priority === 'alert' ? 'alert' : 'announcement'} to ${recipients}?`,
        message: 'It cannot be changed or taken back.',
        action: 'Send',
      };
      if (!(await askToConfirm(question))) return false;
      storeAnnouncement(await api(announcementRoutes.create, { body: { ...body, id } }));
      router.dismissTo('/announcements');
      return true;
    },
  });
  const recipients = useRecipients(isToAll ? undefined : form.values.audience);
  return { ...form, recipients };
}
