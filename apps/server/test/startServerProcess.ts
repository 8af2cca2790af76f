import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

/**
 * Starts the test server in a child process, for the app's and the browser's tests. Each export of
 * `test/helpers/` is callable as `await helpers.createMall({ ... })`.
 */
export async function startServerProcess(repositoryRoot: string) {
  const child = fork(join(repositoryRoot, 'apps/server/test/serverProcessMain.ts'), {
    cwd: join(repositoryRoot, 'apps/server'),
    execArgv: ['--import', 'tsx'],
    serialization: 'advanced',
  });
  const exited = once(child, 'exit');
  const [message] = await Promise.race([once(child, 'message'), exited]);
  if (!message?.url) throw new Error(`test server exited with code ${message}`);
  const { url, helperNames } = message;

  const pendingCalls = new Map();
  let callCount = 0;
  child.on('message', ({ callId, result, error }) => {
    const { resolve, reject } = pendingCalls.get(callId);
    pendingCalls.delete(callId);
    if (error) reject(new Error(error));
    else resolve(result);
  });

  function callHelper(name, args) {
    return new Promise((resolve, reject) => {
      const callId = ++callCount;
      pendingCalls.set(callId, { resolve, reject });
      child.send({ callId, name, args });
    });
  }

  return {
    url,
    helpers: Object.fromEntries(
      helperNames.map(name => [name, (...args) => callHelper(name, args)]),
    ),
    async stop() {
      child.disconnect();
      await exited;
    },
  };
}
