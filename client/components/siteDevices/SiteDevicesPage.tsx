import { DAY, ENROLMENT_CODE_MINUTES, type SiteDevice } from '@muster/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { CopyButton } from '@/components/security/enrolment';
import {
  Button,
  ColumnBody,
  Icon,
  IconButton,
  Notice,
  PagedList,
  PageHeader,
  Row,
  Screen,
  Sheet,
  Text,
  TextField,
  View,
} from '@/components/ui';
import {
  refetchSiteDevices,
  useOfferEnrolment,
  useRemoveSiteDevice,
  useRenameSiteDevice,
  useSiteDevices,
} from '@/hooks/siteDevices/useSiteDevices';
import { useNow } from '@/hooks/useNow';
import { serverAddress } from '@/services/http/serverAddress';
import { formatMoment } from '@/utils/dates';

function AddSheet({ siteId, onClose }: { siteId: string; onClose(): void }) {
  const form = useOfferEnrolment(siteId);
  const code = form.result;
  return (
    <Sheet title={code ? `Enrol ${form.values.name.trim()}` : 'Add a device'} onClose={onClose}>
      {code ? (
        <>
          <Text tone="muted">
            On that device, open Muster at {serverAddress()}, choose “Set up a site device” on the sign-in screen, and
            enter this code. It works once, for {ENROLMENT_CODE_MINUTES} minutes.
          </Text>
          <Text testID="enrolment-code" selectable size="display" className="py-2 text-center">
            {code}
          </Text>
          <CopyButton text={code} />
          <Button label="Done" onPress={onClose} />
        </>
      ) : (
        <>
          <TextField
            autoFocus
            label="Name"
            hint="Where it is kept, such as Bay tablet 2."
            {...form.field('name')}
            onSubmitEditing={form.submit}
          />
          <Notice text={form.problem} />
          <Button label="Get a code" loading={form.isPending} onPress={form.submit} />
        </>
      )}
    </Sheet>
  );
}

interface DeviceProps {
  siteId: string;
  device: SiteDevice;
}

function RenameSheet({ siteId, device, onClose }: DeviceProps & { onClose(): void }) {
  const form = useRenameSiteDevice(siteId, device, onClose);
  return (
    <Sheet title="Rename device" onClose={onClose}>
      <TextField autoFocus label="Name" {...form.field('name')} onSubmitEditing={form.submit} />
      <Notice text={form.problem} />
      <Button label="Save" loading={form.isPending} onPress={form.submit} />
    </Sheet>
  );
}

function DeviceRow({ siteId, device, onRename }: DeviceProps & { onRename(): void }) {
  const { name, enrolledAt, lastUsedAt, reportedAt } = device;
  const [now, remove] = [useNow(), useRemoveSiteDevice(siteId, device)];
  const use = lastUsedAt ? `Last used: ${formatMoment(lastUsedAt, now)}` : 'Not used yet';
  const subtitle = (
    <>
      <Text tone="muted">{enrolledAt ? use : 'Waiting for its code'}</Text>
      {!!reportedAt && Date.parse(reportedAt) > now - 7 * DAY && (
        <Text tone="danger">Many wrong PINs: {formatMoment(reportedAt, now)}</Text>
      )}
    </>
  );
  const actions = (
    <View className="flex-row">
      <IconButton name="edit" color="muted" label={`Rename ${name}`} onPress={onRename} />
      <IconButton name="delete-outline" color="danger" label={`Remove ${name}`} onPress={remove.run} />
    </View>
  );
  return <Row title={name} subtitle={subtitle} leading={<Icon name="tablet-android" />} action={actions} />;
}

export function SiteDevicesPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const devices = useSiteDevices(id);
  const [sheet, setSheet] = useState<'add' | SiteDevice>();
  const add = () => setSheet('add');
  const close = () => (setSheet(undefined), refetchSiteDevices());
  return (
    <Screen header={<PageHeader title="Site devices" subtitle={devices.data?.pages[0]?.siteName} back="/settings" />}>
      <ColumnBody>
        {devices.items.length > 0 && (
          <Button icon="add" label="Add a device" className="mx-4 mb-2 mt-1 self-start" onPress={add} />
        )}
        <PagedList
          query={devices}
          items={devices.items}
          keyExtractor={(device) => device.id}
          empty={{
            icon: 'tablet-android',
            title: 'No devices yet',
            message: "On an enrolled tablet, phone or browser, this site's people sign in with a badge and a PIN.",
            action: { label: 'Add a device', onPress: add },
          }}
          renderItem={({ item }) => <DeviceRow siteId={id} device={item} onRename={() => setSheet(item)} />}
        />
      </ColumnBody>
      {sheet === 'add' ? (
        <AddSheet siteId={id} onClose={close} />
      ) : (
        sheet && <RenameSheet siteId={id} device={sheet} onClose={close} />
      )}
    </Screen>
  );
}
