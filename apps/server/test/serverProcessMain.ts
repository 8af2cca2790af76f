import { readdir } from 'node:fs/promises';
import { inspect } from 'node:util';
import { getTestContext, startTestServer } from './testServer';

// The child process of startServerProcess. It runs the helpers that its parent names over IPC.

const helpersDirectory = new URL('helpers/', import.meta.url);
const fileNames = await readdir(helpersDirectory);
const modules = await Promise.all(
  fileNames.map(name => import(new URL(name, helpersDirectory).href)),
);
const helpers = Object.assign({}, ...modules);
const stopServer = await startTestServer();

process.on('message', async ({ callId, name, args }) => {
  try {
    process.send?.({ callId, result: await helpers[name](...args) });
  } catch (error) {
    process.send?.({ callId, error: `helper ${name} failed: ${inspect(error)}` });
  }
});
process.once('disconnect', () => stopServer().then(() => process.exit()));
process.send?.({ url: getTestContext().publicUrl, helperNames: Object.keys(helpers) });
