import { readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { call, ok, personFrom } from './people';
import type { TestServer } from './testServer';

/** Takes this address's mails out of the outbox, oldest first. */
export async function takeMail({ dataDir }: TestServer, email: string) {
  const folder = join(dataDir, 'outbox');
  const mails = [];
  for (const name of (await readdir(folder)).filter((file) => file.endsWith('.eml')).sort()) {
    // Another caller may have taken it meanwhile.
    const mail = await readFile(join(folder, name), 'utf8').catch(() => '');
    if (!mail.includes(`To: ${email}`)) continue;
    mails.push(mail);
    await rm(join(folder, name));
  }
  return mails;
}

export function codeIn(mails: string[]) {
  return [...mails.join().matchAll(/Your code is (\d{6})/g)].at(-1)?.[1];
}

export async function requestCode(server: TestServer, email: string) {
  await ok(call(server, 'POST', '/auth/code', { body: { email } }));
  return codeIn(await takeMail(server, email));
}

export function verifyCode(server: TestServer, email: string, code: string) {
  return call(server, 'POST', '/auth/verify', { body: { email, code } });
}

export async function signInByCode(server: TestServer, email: string) {
  return personFrom(server, await ok(verifyCode(server, email, await requestCode(server, email))));
}

export function otherCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}
