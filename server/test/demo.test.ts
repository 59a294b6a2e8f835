import { expect, onTestFinished, test } from 'vitest';
import { fillDemo } from '../src/demo/fillDemo';
import { ok, signIn } from './support/people';
import { pullAll } from './support/shop';
import { startServer, testClock } from './support/testServer';

test('the demo has six months of losses, goals, and a sign-in for each role', async () => {
  const server = await startServer({ clock: testClock('2026-03-01T03:30Z') });
  onTestFinished(server.stop);
  const signIns = await fillDemo(server);
  for (const [role, { email, password }] of Object.entries(signIns)) {
    const person = await signIn(server, email, password);
    expect((await ok(person.get('/sync/state'))).role).toBe(role);
  }
  const manager = await signIn(server, signIns.manager.email, signIns.manager.password);
  const days = (await pullAll(manager, 'losses')).rows.map((loss) => loss.occurredAt).sort();
  expect([days[0].slice(0, 10), days.at(-1).slice(0, 10)]).toEqual(['2025-10-01', '2026-02-28']);
  expect((await pullAll(manager, 'goals')).rows).toHaveLength(4);
});
