import { spawn } from 'node:child_process';
import fs from 'node:fs/promises';
import path from 'node:path';
import { CreateBucketCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { eventually, freePorts, stoppable } from './process.js';
import { temporaryFolder } from './server.js';

/** SeaweedFS's program. The tests that need a real S3 server are skipped without it. */
export const WEED_PATH = process.env.TEST_WEED_PATH;

const credentials = { accessKeyId: 'hairline', secretAccessKey: 'a test secret' };
const Bucket = 'photos';

/** Starts SeaweedFS on loopback with one bucket. Gives the settings that name it. */
export async function startS3() {
  const folder = await temporaryFolder();
  const identity = { accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey };
  const identities = [{ name: 'hairline', credentials: [identity], actions: ['Admin', 'Read', 'Write', 'List'] }];
  await fs.writeFile(path.join(folder, 's3.json'), JSON.stringify({ identities }));

  const portFlags = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);
  const ports = await freePorts(portFlags.length);
  const args = [
    ...['server', '-s3', '-s3.config=s3.json', '-s3.port.iceberg=0', '-dir=.', '-master.telemetry=false'],
    ...['-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.volumeSizeLimitMB=64', '-volume.max=30'],
    ...portFlags.map((flag, index) => `-${flag}=${ports[index]}`),
  ];
  const stop = stoppable(spawn(WEED_PATH, args, { cwd: folder, stdio: 'ignore' }));

  const endpoint = `http://127.0.0.1:${ports[0]}`;
  const client = new S3Client({ endpoint, credentials, region: 'us-east-1', forcePathStyle: true });
  const accepts = (command) => () => client.send(command).catch(() => false);
  const patience = { within: 120_000, every: 500 };
  await eventually(accepts(new CreateBucketCommand({ Bucket })), patience);
  await eventually(accepts(new PutObjectCommand({ Bucket, Key: 'ready', Body: 'yes' })), patience);
  client.destroy();

  return {
    env: {
      S3_BUCKET: Bucket,
      S3_ENDPOINT: endpoint,
      AWS_ACCESS_KEY_ID: credentials.accessKeyId,
      AWS_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    },
    async close() {
      await stop('SIGKILL');
      await fs.rm(folder, { recursive: true, force: true });
    },
  };
}
