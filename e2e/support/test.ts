import { test as baseTest, expect } from '@playwright/test';
import { join } from 'node:path';
import { startServerProcess } from '../../apps/server/test/startServerProcess';
import { Phone } from './Phone';

export const REPOSITORY_ROOT = join(import.meta.dirname, '../..');

/** Chromium and react-admin log refused requests and sockets, which tests cause on purpose. */
const NETWORK_LOG =
  /^(Failed to load resource|WebSocket connection to)|API request failed with [A-Z_]+/;
/** react-native-web's notices about props that React Navigation and the bottom sheet pass. */
const RENDERER_NOTICE =
  /props\.pointerEvents is deprecated|"shadow\*" style props are deprecated|`useNativeDriver` is not supported/;

/** Reanimated logs this in a development build when a test emulates reduced motion. */
const REDUCED_MOTION_NOTICE = /Reduced motion setting is enabled/;
const EXPECTED_LOGS = [NETWORK_LOG, RENDERER_NOTICE, REDUCED_MOTION_NOTICE];

/** Each test gets a real server with an empty database, and fails on a console warning or error. */
export const test = baseTest.extend({
  serverProcess: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, use) => {
      const serverProcess = await startServerProcess(REPOSITORY_ROOT);
      await use(serverProcess);
      await serverProcess.stop();
    },
    { scope: 'worker' },
  ],

  /** The exports of `apps/server/test/helpers/`, each as an async function. */
  server: async ({ serverProcess }, use) => {
    await serverProcess.helpers.resetTestServer();
    await use(serverProcess.helpers);
  },

  /** Matches a further console message that a test causes on purpose. Set it with `test.use`. */
  expectedLog: [undefined, { option: true }],

  context: async ({ context, expectedLog }, use) => {
    const patterns = expectedLog ? [...EXPECTED_LOGS, expectedLog] : EXPECTED_LOGS;
    const messages = [];
    context.on('weberror', error => messages.push(error.error().stack));
    context.on('console', message => {
      if (['warning', 'error'].includes(message.type())) messages.push(message.text());
    });
    await use(context);
    expect(messages.filter(text => !patterns.some(pattern => pattern.test(text)))).toEqual([]);
  },

  phone: async ({ page, server, serverProcess }, use) => {
    await use(new Phone(page, server, serverProcess.url));
  },
});
