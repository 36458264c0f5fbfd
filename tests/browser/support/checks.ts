import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';
import { simpleParser } from 'mailparser';

/** Collects what must never happen in any test: an uncaught error, a breach of the CSP, or a call to another host. */
export function watchForFaults(context, serverUrl, faults) {
  context.on('weberror', (event) => faults.push(`Uncaught: ${event.error().stack}`));
  context.on('console', (message) => {
    if (message.type() === 'error' && message.text().includes('Content Security Policy')) faults.push(message.text());
  });
  context.on('request', (request) => {
    const { origin, protocol } = new URL(request.url());
    if (protocol.startsWith('http') && origin !== serverUrl) faults.push(`Request to another host: ${request.url()}`);
  });
}

const AXE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');

/** Fails on whatever axe rates serious or critical. */
export async function expectAccessible(page) {
  // Loading axe costs more than running it, so a page loads it once.
  if (await page.evaluate(() => !window.axe)) await page.evaluate(AXE);
  const violations = await page.evaluate(
    async () => (await window.axe.run({ resultTypes: ['violations'] })).violations,
  );
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`));
  expect(serious).toEqual([]);
}

/** The outbox's mail to one address, oldest first, as mailparser reads it. */
export async function mailTo(server, email) {
  const outbox = path.join(server.dataDir, 'outbox');
  const names = readdirSync(server.dataDir).includes('outbox') ? readdirSync(outbox) : [];
  const files = names.filter((name) => name.endsWith('.eml')).sort();
  const mails = await Promise.all(files.map((name) => simpleParser(readFileSync(path.join(outbox, name)))));
  return mails.filter(({ to }) => to.value.some(({ address }) => address === email));
}

/** Saves `<name>.png` in SCREENSHOT_DIR, when that is set. */
export async function screenshot(page, name) {
  const folder = process.env.SCREENSHOT_DIR;
  if (!folder) return;
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path: path.join(folder, `${name}.png`), animations: 'disabled' });
}
