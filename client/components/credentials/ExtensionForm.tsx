import { shiftDay, sponsorRoutes, TERM_DAYS } from '@muster/contract';
import { Button, DateField, Notice } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { useNow } from '@/hooks/useNow';
import { toast } from '@/services/toast';
import { dayOf, daysBetween, endOfDay, formatDate } from '@/utils/dates';

interface Props {
  expiresAt: string | null;
  /** A sponsor's limit. */
  latest?: string;
  onExtend(body: { expiresAt: string }): Promise<unknown>;
}

function wordingFor(before: string | null, after: string) {
  if (!before || dayOf(before) === dayOf(after)) return { action: 'Save end date', done: 'End date saved' };
  return dayOf(after) > dayOf(before)
    ? { action: 'Extend access', done: 'Access extended' }
    : { action: 'End access earlier', done: `Access now ends earlier, on ${formatDate(dayOf(after))}` };
}

export function ExtensionForm({ expiresAt, latest, onExtend }: Props) {
  const now = useNow();
  const today = dayOf(now);
  const daysLeft = expiresAt ? Math.max(0, daysBetween(today, dayOf(expiresAt))) : 0;
  const usualEnd = latest ? dayOf(latest) : shiftDay(today, daysLeft + TERM_DAYS);
  const form = useForm({
    initial: { expiresAt: usualEnd },
    schema: sponsorRoutes.extend.body.refine((body) => Date.parse(body.expiresAt) > now, {
      path: ['expiresAt'],
      error: 'Choose today or a later day',
    }),
    toInput: ({ expiresAt: day }) => ({ expiresAt: latest && day === usualEnd ? latest : endOfDay(day) }),
    onSubmit: (body) => onExtend(body).then(() => toast.done(wordingFor(expiresAt, body.expiresAt).done)),
  });
  const wording = wordingFor(expiresAt, endOfDay(form.values.expiresAt));
  return (
    <>
      <DateField
        label="New end date"
        shortcuts={{
          ...(!latest && { 'In 7 days': 7 }),
          '30 more days': daysLeft + 30,
          '90 more days': daysBetween(today, usualEnd),
        }}
        value={form.values.expiresAt}
        error={form.errors.expiresAt}
        onChange={(day) => form.set({ expiresAt: day ?? usualEnd })}
      />
      <Notice text={form.problem} />
      <Button label={latest ? 'Extend access' : wording.action} loading={form.isPending} onPress={form.submit} />
    </>
  );
}
