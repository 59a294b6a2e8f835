import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import { readConfig } from '../src/config';
import { openMailer } from '../src/mail/mailer';
import { codeIn, verifyCode } from './support/mail';
import { call, newEmail, ok } from './support/people';
import { createShop } from './support/shop';
import { startServer } from './support/testServer';

const received = [];
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  allowInsecureAuth: true,
  onAuth: ({ username, password }, _session, done) =>
    password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith('full') ? new Error('Mailbox full') : null),
  async onData(stream, { envelope }, done) {
    received.push({ to: envelope.rcptTo.map(({ address }) => address), raw: await text(stream) });
    done();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
const server = await startServer({
  env: {
    SMTP_URL: `smtp://shop:p%40ss@127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: 'Losses <losses@shop.test>',
    PUBLIC_URL: 'https://losses.shop.test',
    LOG_LEVEL: 'silent',
  },
});
afterAll(async () => {
  await server.stop();
  await new Promise((closed) => smtp.close(closed));
});

const sendCode = (body) => call(server, 'POST', '/auth/code', { body });
const unfolded = ({ raw }) => raw.replaceAll('=\r\n', '').replaceAll('=3D', '=');

test('a code travels through a real SMTP server and signs its owner in', async () => {
  const email = newEmail();
  await ok(sendCode({ email }));
  const { to, raw } = received.at(-1);
  expect(to).toEqual([email]);
  expect(raw).toContain('From: Losses <losses@shop.test>');
  const grant = await ok(verifyCode(server, email, codeIn([raw])));
  expect(grant).toMatchObject({ created: true, user: { email, hasPassword: false } });
});

test('a mail is in the language that was asked for', async () => {
  await ok(sendCode({ email: newEmail(), language: 'pt-BR' }));
  expect(unfolded(received.at(-1))).toContain('por 10 minutos');
});

test("an invite's mail carries its link", async () => {
  const { admin } = await createShop(server);
  const sent = await ok(admin.post('/invites', { email: newEmail(), role: 'operator' }));
  expect(sent.mailed).toBe(true);
  expect(sent.link).toMatch(/^https:\/\/losses\.shop\.test\/invite\?/);
  expect(unfolded(received.at(-1))).toContain(sent.link);
});

test('a mail that is refused fails a code request, and leaves an invite standing', async () => {
  const { admin } = await createShop(server);
  expect((await sendCode({ email: 'full@shop.test' })).code).toBe('mail_failed');
  const sent = await ok(admin.post('/invites', { email: 'full@shop.test', role: 'operator' }));
  expect(sent.mailed).toBe(false);
  expect((await ok(admin.get('/invites'))).data).toMatchObject([{ link: sent.link }]);
});

test('the server says where mail goes, without the SMTP password', () => {
  expect(server.services.mailer.description).toMatch(/^Mail is sent through 127\.0\.0\.1:\d+\.$/);
  const { description } = openMailer(readConfig({ DATA_DIR: '/srv/losses' }), Date.now);
  expect(description).toContain('/srv/losses/outbox');
});
