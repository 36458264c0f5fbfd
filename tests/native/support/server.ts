import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { MessageChannel, receiveMessageOnPort, Worker } from 'node:worker_threads';

import type { Plan } from '@/lib/domain/records/plan';
import { readZone } from '@/lib/device/region/locale';
import { useTracker } from '@/lib/store/state';
import { signUp } from '@/lib/sync/account';
import { tokenVault } from '@/lib/sync/senders';
import { syncNow } from '@/lib/sync/signed-in';

import { asSyncRecords, setUpChanges } from '../../support/records';
import { answerCallsWith } from './network';
import { signOutAfterThisTest } from './wearer';

const PATIENCE_MS = 120_000;
const answered = new Int32Array(new SharedArrayBuffer(4));
const { port1: port, port2 } = new MessageChannel();

// The server's libraries cannot load in React Native's test environment, so it has a thread of its own.
const script = `require('tsx/cjs'); require(${JSON.stringify(path.join(__dirname, 'server-thread.ts'))})`;
let thread;

/** Blocks until the server has answered, so a reply takes no time on the test's clock, which the server shares. */
function ask(method, ...args) {
  thread ??= new Worker(script, { eval: true, workerData: { port: port2, answered }, transferList: [port2] });
  // It ends with the process.
  thread.unref();
  Atomics.store(answered, 0, 0);
  port.postMessage({ at: Date.now(), method, args });
  // On a busy machine, the call to wake up for the last answer can come as late as this.
  while (Atomics.load(answered, 0) === 0) {
    if (Atomics.wait(answered, 0, 0, PATIENCE_MS) === 'timed-out') throw new Error('The server did not answer.');
  }
  const { result, error } = receiveMessageOnPort(port).message;
  if (error) throw new Error(error);
  return result;
}

/** The real server, on a database in memory that all the tests share. */
export const server = {
  /** As the wearer who is signed in to the app. */
  async call(method, url, body?) {
    return server.callWith((await tokenVault.read()).accessToken, method, url, body);
  },
  /** As another device, which holds this token. */
  async callWith(accessToken, method, url, body?) {
    return ask('call', method, url, body, { authorization: `Bearer ${accessToken}` });
  },
  /** Writes records as another device would. */
  push: (changes) => server.call('POST', '/sync/push', { records: asSyncRecords(changes, Date.now()) }),
  async records(entity) {
    const { body } = await server.call('GET', '/sync/pull');
    return body.records.filter((record) => record.entity === entity && !record.deleted);
  },
  /** Sends the mail that is due, and answers the text of all that this address has had. */
  mailTo(email) {
    ask('deliverMail');
    return [...ask('outbox', email)];
  },
};

/** From now until the test ends, the app's calls reach the server. */
export function connectToServer() {
  signOutAfterThisTest();
  answerFromServer();
}

/** Lets calls through again, except those that `intercept` answers by their path. */
export function answerFromServer(intercept = (_url) => null) {
  answerCallsWith(({ method, url, params = {}, data, headers, responseType }) => {
    const intercepted = intercept(url);
    if (intercepted) return intercepted;
    const query = new URLSearchParams(
      Object.entries(params).filter(([, value]) => value !== null && value !== undefined),
    ).toString();
    const body = typeof data === 'string' ? JSON.parse(data) : data ? new Uint8Array(data) : undefined;
    const authorization = headers.has('Authorization') ? { authorization: headers.get('Authorization') } : {};
    const reply = ask('call', method.toUpperCase(), query ? `${url}?${query}` : url, body, authorization);
    const content = responseType === 'arraybuffer' ? Uint8Array.from(reply.bytes).buffer : reply.body;
    return { status: reply.status, headers: reply.headers, data: content };
  });
}

/** Like `signIn`, but with a new account on the server, and synced. Answers the user. */
export async function signInOnline(plan: Partial<Plan> | null = {}) {
  connectToServer();
  await signUp(`wearer-${randomUUID().slice(0, 8)}@example.com`, 'clear trays all day');
  const { user } = useTracker.getState().account;
  await server.push(setUpChanges(user.id, plan, Date.now(), readZone()));
  await syncNow();
  return user;
}
