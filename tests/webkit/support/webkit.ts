import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import { skipWithout } from '../../backend/support/postgres';
import { scratchFolder } from '../../support/copy-project';
import { freePort } from '../../support/ports';
import { findProgram } from '../../support/programs';

const PATIENCE_MS = 30_000;

export const skipWithoutWebKit =
  skipWithout('WebKitWebDriver', findProgram('WebKitWebDriver')) || skipWithout('xvfb-run', findProgram('xvfb-run'));

/** Tries again until `attempt` stops throwing, and answers what it then gives. */
export async function eventually(attempt) {
  for (const deadline = Date.now() + PATIENCE_MS; ; await delay(100)) {
    try {
      return await attempt();
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
  }
}

/** WebKitGTK's own browser on a virtual screen, until the test ends. Playwright can drive only its own build of WebKit. */
export async function startWebKit(test) {
  const port = await freePort();
  const driver = spawn('xvfb-run', ['--auto-servernum', 'WebKitWebDriver', `--port=${port}`], {
    env: { ...process.env, HOME: scratchFolder(), LANGUAGE: 'en_GB', WEBKIT_DISABLE_COMPOSITING_MODE: '1' },
    stdio: 'ignore',
    // A process group of its own, so that one signal ends the screen, the driver and the browser.
    detached: true,
  });
  await once(driver, 'spawn');
  test.after(() => process.kill(-driver.pid));

  /** One command of the WebDriver protocol: a POST when there is a body, and otherwise a GET. */
  async function command(route, body?) {
    const response = await fetch(`http://127.0.0.1:${port}${route}`, {
      method: body ? 'POST' : 'GET',
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(PATIENCE_MS),
    });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`${route} ${JSON.stringify(body)}: ${value.error} ${value.message}`);
    return value;
  }

  await eventually(() => command('/status'));
  const { sessionId } = await command('/session', { capabilities: {} });
  const session = (route, body?) => command(`/session/${sessionId}${route}`, body);

  async function element(testId) {
    const found = await session('/element', { using: 'css selector', value: `[data-testid="${testId}"]` });
    return `/element/${Object.values(found)[0]}`;
  }
  return {
    open: (url) => session('/url', { url }),
    reload: () => session('/refresh', {}),
    tap: (testId) => eventually(async () => session(`${await element(testId)}/click`, {})),
    /** Throws at once when there is no such element. */
    textOf: async (testId) => session(`${await element(testId)}/text`),
  };
}
