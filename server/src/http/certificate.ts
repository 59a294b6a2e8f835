import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import type { Config } from '../config';
import { rootCause } from '../failures';

export interface Certificate {
  cert: Buffer;
  key: Buffer;
}

/** The certificate that the settings name, once it is known to fit its key. */
export function readCertificate({ TLS_CERT, TLS_KEY }: Config): Certificate | null {
  if (!TLS_CERT || !TLS_KEY) return null;
  try {
    const certificate = { cert: readFileSync(TLS_CERT), key: readFileSync(TLS_KEY) };
    createSecureContext(certificate);
    return certificate;
  } catch (error) {
    throw new Error(
      'TLS_CERT and TLS_KEY must name a PEM certificate chain and its private key, in files ' +
        `that this user can read (${rootCause(error).message}).`,
    );
  }
}
