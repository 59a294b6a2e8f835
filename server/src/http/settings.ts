import * as z from 'zod';

const PROXY_FIX = "must list the proxy's addresses, such as 127.0.0.1 or 10.0.0.0/8,::1";
const RATE_FIX = 'must be a whole number above zero, such as 600';

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

export const httpSettings = {
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .refine((list) => list.every((address) => proxyAddress.safeParse(address).success), PROXY_FIX)
    .optional(),
  SIGN_INS_PER_MINUTE: z.coerce.number(RATE_FIX).int(RATE_FIX).min(1, RATE_FIX).default(600),
};
