import { siteDeviceRoutes, type SiteDevice } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { useApiPages } from '@/hooks/useApiQuery';
import { useForm } from '@/hooks/useForm';
import { api } from '@/services/api';
import { refetch } from '@/services/offline/cache';
import { toast } from '@/services/toast';
import { askToConfirm } from '@/stores/prompts';

export const useSiteDevices = (id: string) =>
  useApiPages(siteDeviceRoutes.list, { params: { id }, query: {} }, { alwaysFresh: true });

export const refetchSiteDevices = () => void refetch(siteDeviceRoutes.list);

export const useOfferEnrolment = (siteId: string) =>
  useForm({
    initial: { name: '' },
    schema: siteDeviceRoutes.create.body,
    async onSubmit(body, { id }) {
      const { code } = await api(siteDeviceRoutes.create, { params: { id: siteId }, body: { ...body, id } });
      refetchSiteDevices();
      return code;
    },
  });

export const useRenameSiteDevice = (id: string, device: SiteDevice, onRenamed: () => void) =>
  useForm({
    initial: { name: device.name },
    schema: siteDeviceRoutes.rename.body,
    async onSubmit(body, { base }) {
      await api(siteDeviceRoutes.rename, { params: { id, deviceId: device.id }, body: { ...body, base } });
      refetchSiteDevices();
      onRenamed();
    },
  });

export const useRemoveSiteDevice = (id: string, device: SiteDevice) =>
  useAction(async () => {
    const message =
      'Whoever is using it is signed out. Unsent work goes back to its authors if the device is ever online again.';
    if (!(await askToConfirm({ title: `Remove ${device.name}?`, message, action: 'Remove', destructive: true })))
      return;
    await api(siteDeviceRoutes.remove, { params: { id, deviceId: device.id } });
    refetchSiteDevices();
    toast.done('Device removed');
  });
