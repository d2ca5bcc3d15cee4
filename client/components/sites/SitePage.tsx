import { foldText, type AdminSite } from '@muster/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { Button, Chip, Loaded, Notice, PageHeader, Screen, ScrollBody, TextField, View } from '@/components/ui';
import { useAdminRegions } from '@/hooks/sites/useAdminRegions';
import { useAdminSite } from '@/hooks/sites/useAdminSite';
import { useSiteForm } from '@/hooks/sites/useSiteForm';
import { useToggleSiteClosed } from '@/hooks/sites/useToggleSiteClosed';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { openPath } from '@/hooks/useOpen';
import { deviceTimeZone } from '@/utils/dates';
import { countOf } from '@/utils/text';
import { LeadsField } from './LeadsField';

const MAX_SUGGESTIONS = 6;

function Suggestions({ options, typed, onChoose }: { options: string[]; typed: string; onChoose(text: string): void }) {
  const matching = options.filter((option) => foldText(option).includes(foldText(typed.trim())));
  if (matching.length === 0 || options.includes(typed)) return null;
  return (
    <View className="-mt-3 flex-row flex-wrap gap-x-2">
      {matching.slice(0, MAX_SUGGESTIONS).map((option) => (
        <Chip key={option} label={option} onPress={() => onChoose(option)} />
      ))}
    </View>
  );
}

function CloseButton({ site }: { site: AdminSite }) {
  const toggle = useToggleSiteClosed(site);
  return (
    <Button
      variant={site.closed ? 'secondary' : 'dangerOutline'}
      label={site.closed ? 'Reopen site' : 'Close site'}
      loading={toggle.isPending}
      onPress={toggle.run}
    />
  );
}

function SiteForm({ site }: { site?: AdminSite }) {
  const form = useSiteForm(site);
  const regions = useAdminRegions().items.map(({ name }) => name);
  const { region, timeZone, leadIds } = form.values;
  useLeaveGuard(form.isDirty);
  const isSaved = !!form.result && !form.isDirty;
  useEffect(() => {
    if (isSaved) router.dismissTo('/admin/sites');
  }, [isSaved]);

  return (
    <ScrollBody>
      <Notice variant="info" text={site?.closed ? 'This site is closed, and its group is archived.' : undefined} />
      <TextField
        label="Name"
        hint={site && 'Staff lists that use an earlier name still find this site.'}
        {...form.field('name')}
      />
      <TextField label="Region" {...form.field('region')} />
      <Suggestions options={regions} typed={region} onChoose={(region) => form.set({ region })} />
      <TextField
        label="Time zone"
        hint="Such as Europe/London. A staff list that gives this site a region or a time zone replaces yours."
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('timeZone')}
      />
      {!timeZone && (
        <Suggestions options={[deviceTimeZone()]} typed="" onChoose={(timeZone) => form.set({ timeZone })} />
      )}
      {site && !site.closed && (
        <LeadsField leads={leadIds} onChange={(leadIds) => form.set({ leadIds })} error={form.errors.leadIds} />
      )}
      <Notice text={form.problem} />
      <View className="flex-row flex-wrap gap-3">
        <Button label={site ? 'Save' : 'Add site'} loading={form.isPending} onPress={form.submit} />
        {site && (
          <Button
            variant="secondary"
            icon="tablet-android"
            label="Site devices"
            onPress={() => openPath(`/settings/sites/${site.id}/devices`)}
          />
        )}
        {site && <CloseButton site={site} />}
      </View>
    </ScrollBody>
  );
}

export function SitePage() {
  const query = useAdminSite(useLocalSearchParams<{ id: string }>().id);
  const subtitle = query.data && countOf(query.data.memberCount, 'person', 'people');
  return (
    <Screen header={<PageHeader title={query.data?.name ?? 'Site'} subtitle={subtitle} back="/admin/sites" />}>
      {/* Closing ends its leads, so the form starts again. */}
      <Loaded query={query}>{(site) => <SiteForm key={String(site.closed)} site={site} />}</Loaded>
    </Screen>
  );
}

export function NewSitePage() {
  return (
    <Screen header={<PageHeader title="New site" back="/admin/sites" />}>
      <SiteForm />
    </Screen>
  );
}
