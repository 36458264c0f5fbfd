import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { freePort } from '../../support/ports';
import { findProgram } from '../../support/programs';
import { skipWithout } from './postgres';

export const skipWithoutS3 = skipWithout('rclone', findProgram('rclone'));

interface Bucket {
  settings: { S3_URL: string; S3_KEY: string; S3_SECRET: string };
  /** Holds one file for each object. */
  folder: string;
  stop(): Promise<void>;
}

/** An empty bucket on `rclone serve s3`, on loopback. */
export async function startBucket(): Promise<Bucket> {
  const root = mkdtempSync(path.join(tmpdir(), 'aligner-bucket-'));
  const folder = path.join(root, 'photos');
  mkdirSync(folder);
  const address = `127.0.0.1:${await freePort()}`;
  const settings = { S3_URL: `http://${address}/photos`, S3_KEY: 'test-key', S3_SECRET: 'test-secret' };
  const options = ['--addr', address, '--auth-key', `${settings.S3_KEY},${settings.S3_SECRET}`, '--config', ''];
  const rclone = spawn('rclone', ['serve', 's3', root, ...options], { stdio: ['ignore', 'ignore', 'pipe'] });
  const exited = once(rclone, 'exit');
  let log = '';
  await new Promise<void>((resolve, reject) => {
    rclone.stderr.on('data', (text) => (log += text).includes(address) && resolve());
    exited.then(() => reject(new Error(`rclone stopped: ${log}`)), reject);
  });
  return {
    settings,
    folder,
    async stop() {
      rclone.kill();
      await exited;
      rmSync(root, { recursive: true, force: true });
    },
  };
}
