import { z } from 'zod';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;
export const isLoopback = (url: string) => LOOPBACK.test(new URL(url).hostname);

const count = z.coerce.number('must be a number').int('must be a whole number').positive('must be above 0');
const secureUrl = z
  .url({ protocol: /^https?$/, error: 'must be a URL', abort: true })
  .refine((url) => url.startsWith('https:') || isLoopback(url), 'must start with https://');

export const mailSettingsSchema = z
  .object({
    MUSTER_SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'must be a URL such as smtps://user:password@mail.example.com' })
      .optional(),
    MUSTER_MAIL_FROM: z.string().optional(),
    MUSTER_SMTP_ALLOW_PLAINTEXT: z.stringbool('must be true or false').default(false),
    // The defaults are the limits of Exchange Online.
    MUSTER_MAIL_PER_MINUTE: count.default(30),
    MUSTER_MAIL_PER_DAY: count.default(10_000),
    MUSTER_SMTP_OAUTH_TOKEN_URL: secureUrl.optional(),
    MUSTER_SMTP_OAUTH_CLIENT_ID: z.string().optional(),
    MUSTER_SMTP_OAUTH_CLIENT_SECRET: z.string().optional(),
    MUSTER_SMTP_OAUTH_SCOPE: z.string().optional(),
    MUSTER_SMTP_OAUTH_REFRESH_TOKEN: z.string().optional(),
  })
  .superRefine((settings, { addIssue }) => {
    function require(name: keyof typeof settings, by: keyof typeof settings) {
      if (settings[by] && !settings[name])
        addIssue({ code: 'custom', path: [name], message: `must be set when ${by} is` });
    }
    require('MUSTER_MAIL_FROM', 'MUSTER_SMTP_URL');
    require('MUSTER_SMTP_OAUTH_TOKEN_URL', 'MUSTER_SMTP_OAUTH_CLIENT_ID');
    require('MUSTER_SMTP_OAUTH_CLIENT_ID', 'MUSTER_SMTP_OAUTH_TOKEN_URL');
    require('MUSTER_SMTP_OAUTH_CLIENT_SECRET', 'MUSTER_SMTP_OAUTH_TOKEN_URL');
    if (settings.MUSTER_SMTP_OAUTH_TOKEN_URL && !settings.MUSTER_SMTP_URL?.includes('@')) {
      const message = 'must name the mailbox for OAuth 2, as in smtp://muster%40example.com@mail.example.com:587';
      addIssue({ code: 'custom', path: ['MUSTER_SMTP_URL'], message });
    }
  });

export type MailSettings = z.output<typeof mailSettingsSchema>;
