import * as z from 'zod';

/** A server's address as someone types it into the phone app, reduced to its origin. */
export const serverChoiceSchema = ({ allowsHttp }: { allowsHttp: boolean }) =>
  z.object({
    address: z
      .string()
      .trim()
      .transform((typed) => (typed.includes('://') ? typed : `https://${typed}`))
      .pipe(z.url({ protocol: /^https?$/, error: 'Enter an address such as team.example.com' }))
      .transform((url) => new URL(url).origin)
      .refine(
        (origin) => allowsHttp || origin.startsWith('https:'),
        'Muster needs an encrypted address, starting with https://',
      ),
  });
