import { cleanup } from '@testing-library/react-native';
import { join } from 'node:path';
import { startServerProcess } from '../../server/test/startServerProcess';

let serverProcess;

/** The exports of `apps/server/test/helpers/`, each as an async function: `await server.createMall()`. */
export const server = {};

export function getServerUrl() {
  return serverProcess.url;
}

/** Runs the calling test file against a real server, with an empty database for each test. */
export function useAppServer() {
  beforeAll(async () => {
    serverProcess = await startServerProcess(join(__dirname, '../../..'));
    Object.assign(server, serverProcess.helpers);
  });
  beforeEach(() => server.resetTestServer());
  afterEach(cleanup);
  afterAll(() => serverProcess.stop());
}
