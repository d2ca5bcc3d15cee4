import { siteSignInRoutes } from '@muster/contract';
import { useForm } from '@/hooks/useForm';
import { enrolThisDevice } from '@/services/siteDevices/thisDevice';

export const useEnrolDevice = () =>
  useForm({
    initial: { code: '' },
    schema: siteSignInRoutes.enrol.body,
    onSubmit: ({ code }) => enrolThisDevice(code),
  });
