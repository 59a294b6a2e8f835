import NetInfo from '@react-native-community/netinfo';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { once } from 'node:events';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { Platform } from 'react-native';
import { databases } from '@/platform/database';
import { serverAddress } from '@/platform/serverAddress';
import { queryClient } from '@/store/localQuery';
import { useSession } from '@/store/session';
import { build } from './standIns/sqlite';

const { url, [Platform.OS]: operator } = JSON.parse(process.env.TEST_SHOP);

const deadLine = createServer((socket) => socket.destroy());

configure({ asyncUtilTimeout: 60_000 });
axios.defaults.adapter = 'http';
axios.defaults.proxy = false;

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

const setConnected = (isConnected) =>
  act(() => NetInfo.addEventListener.mock.calls.at(-1)[0]({ isConnected }));

async function lossesOnServer() {
  const headers = { authorization: `Bearer ${operator.accessToken}` };
  return (await axios.get(`${url}/api/losses`, { headers })).data.data;
}

// The database, the server and animations update the screen in their own time, outside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterAll(async () => {
  await useSession.getState().workspace?.close();
  deadLine.close();
  queryClient.clear();
  rmSync(build.folder, { recursive: true });
});

test('an operator records a loss offline, and it syncs when the network returns', async () => {
  await serverAddress.set(url);
  render(<ExpoRoot context={getMockContext('./app')} location="/" />);
  fireEvent.changeText(await screen.findByLabelText('Email'), operator.email);
  fireEvent.changeText(screen.getByLabelText('Password'), operator.password);
  await press('Sign in');
  await screen.findByRole('button', { name: 'Sync status: Synced' });

  await once(deadLine.listen(0, '127.0.0.1'), 'listening');
  await serverAddress.set(`http://127.0.0.1:${deadLine.address().port}`);
  await setConnected(false);
  await press('Record loss');
  fireEvent.changeText(await screen.findByLabelText('Search items'), 'mil');
  await press(/^Milk/);
  await press('Expiration', 'radio');
  await press('3');
  expect(screen.getByLabelText('Value')).toHaveDisplayValue('13.50');
  await press('Save');
  await screen.findByRole('button', { name: 'Sync status: 1 pending' });
  expect(await lossesOnServer()).toEqual([]);

  await serverAddress.set(url);
  await setConnected(true);
  await screen.findByRole('button', { name: 'Sync status: Synced' });
  expect(await lossesOnServer()).toMatchObject([
    { quantity: '3.000', value: '13.50', createdBy: operator.userId },
  ]);

  const files = readdirSync(build.folder).map((name) => readFileSync(join(build.folder, name)));
  expect(files).not.toEqual([]);
  expect(Buffer.concat(files).includes('Milk')).toBe(false);
});

test('every route loads with the phone’s modules', () => {
  const routes = getMockContext('./app');
  expect(routes.keys().filter((route) => !routes(route).default)).toEqual([]);
});

test('a build without SQLCipher refuses to store anything', async () => {
  build.hasCipher = false;
  await expect(databases.open('plain.db', 'ab'.repeat(32))).rejects.toMatchObject({
    failure: 'no_cipher',
  });
});
