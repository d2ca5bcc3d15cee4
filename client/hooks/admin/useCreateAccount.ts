import { accountAdminRoutes, instantSchema, textSchema, type PersonRef } from '@muster/contract';
import { useForm } from '@/hooks/useForm';
import { useMe } from '@/hooks/useMe';
import { api } from '@/services/api';
import { refetchPeople } from '@/services/directory/refetchPeople';
import { endOfDay } from '@/utils/dates';
import { profileInputOf, profileValuesOf } from './profileValues';

const newAccountSchema = accountAdminRoutes.create.body.extend({
  company: textSchema(1, 120).optional(),
  expiresAt: instantSchema.refine((end) => Date.parse(end) > Date.now(), 'Choose today or a later day').optional(),
});

/** Creates an account. It invites the person if that is wanted and they have an address, or else issues a password. */
export const useCreateAccount = (prefersInvitation: boolean, usualEnd: string) =>
  useForm({
    initial: {
      ...profileValuesOf(),
      isExternal: false,
      company: '',
      sponsorId: useMe() as PersonRef,
      expiresAt: usualEnd,
    },
    schema: newAccountSchema,
    toInput({ company, sponsorId, expiresAt, ...values }) {
      const person = { ...values, ...profileInputOf(values) };
      if (!values.isExternal) return person;
      return {
        ...person,
        employeeId: null,
        siteId: null,
        company,
        sponsorId: sponsorId.id,
        expiresAt: endOfDay(expiresAt),
      };
    },
    async onSubmit(body, { id }) {
      const route = prefersInvitation && body.email ? accountAdminRoutes.createInvited : accountAdminRoutes.create;
      const created = await api(route, { body: { ...body, id } });
      refetchPeople();
      return created;
    },
  });
