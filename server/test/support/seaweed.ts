import { S3 } from '@aws-sdk/client-s3';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { vi } from 'vitest';
import { freePorts } from '../../../scripts/freePorts.js';

/** SeaweedFS (`weed`, from the PATH) on loopback with one bucket, and the settings that reach it. */
export async function startSeaweed(folder: string) {
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identities = [
    { name: 'tester', credentials: [{ accessKey, secretKey }], actions: ['Admin'] },
  ];
  mkdirSync(folder);
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities }));
  const ports = await freePorts(8);
  const flags = [
    ...['s3', 'master', 'volume', 'filer'].flatMap((part, index) => [
      `-${part}.port=${ports[index]}`,
      `-${part}.port.grpc=${ports[index + 4]}`,
    ]),
    ...['-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false', '-dir=.'],
    ...['-s3', '-s3.config=s3.json', '-s3.port.iceberg=0', '-s3.localSocket=s3.sock'],
    ...['-filer.localSocket=filer.sock', '-master.volumeSizeLimitMB=64', '-volume.max=32'],
    '-volume.minFreeSpace=0',
  ];
  const weed = spawn('weed', ['server', ...flags], { cwd: folder, stdio: 'ignore' });
  await once(weed, 'spawn');
  const closed = once(weed, 'close');
  const stop = () => weed.kill('SIGKILL') && closed;

  const settings = {
    S3_ENDPOINT: `http://127.0.0.1:${ports[0]}`,
    S3_BUCKET: 'photos',
    S3_ACCESS_KEY_ID: accessKey,
    S3_SECRET_ACCESS_KEY: secretKey,
  };
  const s3 = new S3({
    endpoint: settings.S3_ENDPOINT,
    credentials: { accessKeyId: accessKey, secretAccessKey: secretKey },
    region: 'us-east-1',
    defaultsMode: 'standard',
    forcePathStyle: true,
  });
  const patience = { timeout: 90_000, interval: 500 };
  await vi
    .waitFor(() => s3.createBucket({ Bucket: 'photos' }), patience)
    .catch(async (error) => {
      await stop();
      throw error;
    });
  return { settings, stop };
}
