import * as z from 'zod';

export const mailSettings = {
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must look like smtp://user:password@host:587' })
    .optional(),
  MAIL_FROM: z
    .string()
    .includes('@', { error: 'must look like Retail Loss <losses@example.com>' })
    .default('Retail Loss <no-reply@localhost>'),
};
