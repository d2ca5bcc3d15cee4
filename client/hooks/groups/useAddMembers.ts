import { groupRoutes, type PersonRef } from '@muster/contract';
import { useForm } from '@/hooks/useForm';
import { api } from '@/services/api';
import { toast } from '@/services/toast';
import { countOf } from '@/utils/text';

/** Finds the addresses in anything pasted: a column of a sheet, or a mail's "To" line with names. */
export const addressesIn = (text: string) => text.split(/[\s<>,;"]+/).filter((word) => word.includes('@'));

export function useAddMembers(groupId: string, events: { onDone(): void; onUnknownAddresses(): void }) {
  const form = useForm({
    initial: { people: [] as PersonRef[], departments: [] as string[], pasted: '' },
    schema: groupRoutes.addMembers.body,
    toInput: ({ people, departments, pasted }) => ({
      userIds: people.map(({ id }) => id),
      departments,
      emails: addressesIn(pasted),
    }),
    async onSubmit(body) {
      const { added, unknownEmails } = await api(groupRoutes.addMembers, { params: { id: groupId }, body });
      const summary = `${countOf(added, 'person', 'people')} added`;
      if (unknownEmails.length > 0) {
        events.onUnknownAddresses();
        form.set({ people: [], departments: [], pasted: unknownEmails.join('\n') });
        return `${summary}. The addresses above are not in the directory.`;
      }
      toast.done(summary);
      events.onDone();
    },
  });
  return form;
}
