import * as z from 'zod';

export const storageSettings = {
  S3_BUCKET: z.string().optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_ENDPOINT: z
    .url({ protocol: /^https?$/, error: 'must look like https://s3.example.com' })
    .optional(),
  S3_REGION: z.string().default('us-east-1'),
};
