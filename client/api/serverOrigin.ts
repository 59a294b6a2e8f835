import * as z from 'zod';

/** The origin in an address as someone typed or pasted it, or null. HTTPS is assumed. */
export function readServerOrigin(typed: string, { allowHttp = false } = {}): string | null {
  const text = typed.trim();
  const url = z
    .url({ protocol: allowHttp ? /^https?$/ : /^https$/, hostname: /^[\w.:[\]-]+$/ })
    .safeParse(text.includes('://') ? text : `https://${text}`);
  return url.success ? new URL(url.data).origin : null;
}
