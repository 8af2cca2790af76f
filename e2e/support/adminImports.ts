import { readFile } from 'node:fs/promises';

export function chooseFile(admin, name, content) {
  return admin.page
    .locator('input[type="file"]')
    .setInputFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

/** Uploads a file and waits for its preview or its errors. */
export async function previewFile(admin, server, name, content) {
  await chooseFile(admin, name, content);
  await finishCheck(admin, server);
}

export async function finishCheck(admin, server) {
  await admin.waitForText('Checking every row');
  await server.processNextImport();
  await admin.waitForText('Discard');
  await admin.waitUntilLoaded();
}

export async function confirmImport(admin, server) {
  await admin.clickButton(/^Import \d/);
  await admin.waitForText('Saving your changes');
  await server.processNextImport();
  await admin.waitForText('Import complete');
}

export async function downloadText(admin, buttonName) {
  const download = admin.page.waitForEvent('download');
  await admin.clickButton(buttonName);
  return readFile(await (await download).path(), 'utf8');
}
