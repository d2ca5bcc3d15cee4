import { MAX_GRID_DAYS, type Publication } from '@muster/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { doersLabel } from '@/components/publishing/wording';
import { PersonSheet } from '@/components/tasks/pickers';
import { ActionMenu, Button, IconButton, Text, View } from '@/components/ui';
import { useExportRollUp } from '@/hooks/publishing/useExportRollUp';
import { useHandOverPublication } from '@/hooks/publishing/useHandOverPublication';
import { useRemind } from '@/hooks/publishing/useRemind';
import type { RollUpView } from '@/hooks/publishing/useRollUpView';
import { useWithdrawPublication } from '@/hooks/publishing/useWithdrawPublication';
import { useNow } from '@/hooks/useNow';
import { useWide } from '@/hooks/useWide';
import { formatClock, formatDay } from '@/utils/dates';
import { DetailsSheet, ShareSheet } from './Sheets';

export function RemindButton({ slice, region, group }: RollUpView) {
  const place = (group ?? region)?.name;
  const describe = (count: number) => doersLabel(slice.publication, count) + (place ? ` in ${place}` : '');
  const { count, nextAt, run } = useRemind(slice, describe);
  if (count > 0)
    return <Button label={`Remind ${count.toLocaleString()}${place ? ` in ${place}` : ''}`} onPress={run} />;
  return (
    !!nextAt && (
      <Text
        size="detail"
        tone="muted"
        className="max-w-24 text-center"
      >{`Remind again at ${formatClock(nextAt)}`}</Text>
    )
  );
}

export function DayStepper({ publication, onDay }: { publication: Publication; onDay(day: string): void }) {
  const now = useNow();
  const { day, previousDay, nextDay } = publication;
  if (!day) return null;
  return (
    <View className="flex-row items-center rounded-xl border border-track bg-field">
      <IconButton
        repeatable
        name="chevron-left"
        size={22}
        label="Earlier"
        disabled={!previousDay}
        onPress={() => onDay(previousDay!)}
      />
      <Text weight="medium" aria-live="polite" className="min-w-20 text-center">
        {formatDay(day, now)}
      </Text>
      <IconButton
        repeatable
        name="chevron-right"
        size={22}
        label="Later"
        disabled={!nextDay}
        onPress={() => onDay(nextDay!)}
      />
    </View>
  );
}

/** The header's buttons. On a phone all but Remind are in the menu. */
export function Actions(view: RollUpView) {
  const { publication } = view.slice;
  const { id, title, can, repeat } = publication;
  const wide = useWide();
  const [open, setOpen] = useState<'menu' | 'details' | 'share' | 'handOver'>();
  const closer = (name: typeof open) => () => setOpen((current) => (current === name ? undefined : current));
  const download = useExportRollUp(publication);
  const [withdraw, handOver] = [useWithdrawPublication(publication), useHandOverPublication(publication)];
  const hasGoneOut = publication.state !== 'scheduled';
  const edit = { label: 'Edit', onPress: () => router.push(`/tasks/published/${id}/edit`) };
  const exportDay = { label: 'Export CSV', onPress: () => download.run('day') };
  return (
    <>
      {wide && can.edit && <Button variant="secondary" {...edit} />}
      {wide && hasGoneOut && <Button variant="secondary" {...exportDay} loading={download.isPending} />}
      {wide && can.remind && <RemindButton {...view} />}
      <IconButton name="more-vert" label="Published task options" onPress={() => setOpen('menu')} />
      {open === 'menu' && (
        <ActionMenu
          title={title}
          onClose={closer('menu')}
          items={[
            { label: 'Details', icon: 'info-outline', onPress: () => setOpen('details') },
            !wide && can.edit && { ...edit, icon: 'edit' },
            !wide && hasGoneOut && { ...exportDay, icon: 'download' },
            hasGoneOut &&
              repeat && {
                label: `Export the last ${MAX_GRID_DAYS} times`,
                icon: 'history',
                onPress: () => download.run('history'),
              },
            can.share && { label: 'Share…', icon: 'person-add-alt', onPress: () => setOpen('share') },
            can.share && { label: 'Hand over…', icon: 'swap-horiz', onPress: () => setOpen('handOver') },
            can.edit && { label: 'Withdraw', icon: 'block', destructive: true, onPress: withdraw.run },
          ]}
        />
      )}
      {open === 'details' && <DetailsSheet publication={publication} onClose={closer('details')} />}
      {open === 'share' && <ShareSheet publication={publication} onClose={closer('share')} />}
      {open === 'handOver' && <PersonSheet title="Hand over to" onChoose={handOver.run} onClose={closer('handOver')} />}
    </>
  );
}
