import axios, { type AxiosAdapter } from 'axios';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { ok, type Person } from '../../../../server/test/support/people';
import { createShop, pullAll, type Shop } from '../../../../server/test/support/shop';
import { startSwitchboard, type Switchboard } from '../../../../server/test/support/switchboard';
import {
  startServer,
  testClock,
  type TestServer,
} from '../../../../server/test/support/testServer';
import { openPhone, type PhoneOptions } from './phone';

/** A server with a still clock behind a switchboard for the file, and a new shop for each test. */
export function setStage() {
  const stage = {
    clock: testClock(),
    server: null as TestServer,
    switchboard: null as Switchboard,
    shop: null as Shop,
    phoneOf: (person: Person, options?: PhoneOptions) =>
      openPhone(stage.switchboard, person, options),
    storedLosses: async () => (await pullAll(stage.shop.admin, 'losses')).rows,
    storedLoss: (id: string) => ok(stage.shop.admin.get(`/losses/${id}`)),
    /** The requests since the last call. */
    takeRequests: () => stage.switchboard.requests.splice(0),
  };
  beforeAll(async () => {
    stage.server = await startServer({ clock: stage.clock });
    stage.switchboard = await startSwitchboard(stage.server);
  });
  beforeEach(async () => {
    stage.switchboard.clear();
    stage.shop = await createShop(stage.server);
  });
  afterAll(async () => {
    await stage.switchboard.stop();
    await stage.server.stop();
  });
  return stage;
}

/** A phone's network, on which something can happen between a request and its reply. */
export function interruptibleNetwork() {
  const send = axios.getAdapter('fetch');
  let planned: { only: RegExp; act: () => Promise<unknown> } | undefined;
  const adapter: AxiosAdapter = async (request) => {
    const reply = await send(request);
    if (planned?.only.test(`${request.method.toUpperCase()} ${request.url}`)) {
      const { act } = planned;
      planned = undefined;
      await act();
    }
    return reply;
  };
  return {
    adapter,
    beforeReplyTo: (only: RegExp, act: () => Promise<unknown>) => void (planned = { only, act }),
  };
}
