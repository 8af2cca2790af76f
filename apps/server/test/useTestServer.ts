import { beforeAll, beforeEach } from 'vitest';
import { getLoggedErrors, resetTestServer, startTestServer } from './testServer';

/** Runs the calling test file against its own server, with an empty database for each test. */
export function useTestServer() {
  beforeAll(startTestServer);
  beforeEach(async ({ onTestFailed }) => {
    await resetTestServer();
    onTestFailed(() => getLoggedErrors().forEach(line => console.error(line)));
  });
}
