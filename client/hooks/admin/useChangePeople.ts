import { consoleRoutes, MAX_PEOPLE_PER_CHANGE, type PeopleChange, type Role } from '@muster/contract';
import { useState } from 'react';
import { useForm } from '@/hooks/useForm';
import { api } from '@/services/api';
import { refetchPeople } from '@/services/directory/refetchPeople';
import { toast } from '@/services/toast';
import { countOf } from '@/utils/text';

/** The form for one change to many people. Its result lists those who were skipped, if there are any. */
export function useChangePeople(action: PeopleChange['action'], userIds: string[], onDone: () => void) {
  const [sentCount, setSentCount] = useState(0);
  const form = useForm({
    initial: { action, department: '', role: 'announcer' as Role },
    schema: consoleRoutes.changePeople.body.shape.change,
    async onSubmit(change) {
      const answers = [];
      try {
        for (let at = 0; at < userIds.length; at += MAX_PEOPLE_PER_CHANGE) {
          setSentCount(at);
          const body = { userIds: userIds.slice(at, at + MAX_PEOPLE_PER_CHANGE), change };
          answers.push(await api(consoleRoutes.changePeople, { body }));
        }
      } finally {
        refetchPeople();
      }
      const changedCount = answers.reduce((sum, { changed }) => sum + changed, 0);
      const summary = `${countOf(changedCount, 'person', 'people')} changed`;
      const skipped = answers.flatMap((answer) => answer.skipped);
      if (skipped.length > 0) return { summary, skipped };
      toast.done(summary);
      onDone();
    },
  });
  return { ...form, progress: sentCount / userIds.length };
}
