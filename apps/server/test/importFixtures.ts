import type { ImportKind } from '@pasyal/core/contracts/admin/imports';
import { expect } from 'vitest';
import { processImport } from '../src/modules/imports/processImport';
import { createAdminClient } from './clients';
import { createMall, createStore } from './helpers/catalog';
import { getTestContext } from './testServer';

/** The lines of a CSV file, or the content of an .xlsx file. */
type ImportFile = string[] | Buffer;

/** Creates the store that a file names with `Bay City,Hurno`. */
export async function createNamedStore() {
  const mall = await createMall({ name: 'Bay City' });
  return createStore({ mallId: mall.id, brandName: 'Hurno' });
}

/** Returns an admin's calls for imports of `kind`. They run the job's work in this process. */
export async function createImportClient(kind: ImportKind) {
  const admin = await createAdminClient();

  async function getImport(id: string) {
    return (await admin.get(`/admin/imports/${id}`)).body;
  }

  async function runImport(id: string) {
    const { db, clock } = getTestContext();
    await processImport(db, id, clock.now());
    return getImport(id);
  }

  function uploadFile(file: ImportFile, fileName = Array.isArray(file) ? 'file.csv' : 'file.xlsx') {
    const content = Array.isArray(file) ? Buffer.from(file.join('\n')) : file;
    return admin.post('/admin/imports').field({ kind, fileName }).attach('file', content, fileName);
  }

  async function previewFile(file: ImportFile) {
    return runImport((await uploadFile(file).expect(200)).body.id);
  }

  async function confirmImport(id: string) {
    await admin.post(`/admin/imports/${id}/confirmation`).expect(200);
    return runImport(id);
  }

  async function importFile(file: ImportFile) {
    const preview = await previewFile(file);
    expect(preview.errors).toEqual([]);
    return confirmImport(preview.id);
  }

  async function exportFile(filter = {}) {
    return (await admin.get(`/admin/exports/${kind}`).query(filter).expect(200)).text.split('\n');
  }

  /** Returns every record of `resource` as its form loads it. */
  async function listRecords(resource: string, filter = {}) {
    const { items } = (await admin.get(`/admin/${resource}`).query(filter)).body;
    return Promise.all(
      items.map(async ({ id }) => (await admin.get(`/admin/${resource}/${id}`)).body),
    );
  }

  return {
    admin,
    getImport,
    runImport,
    uploadFile,
    previewFile,
    confirmImport,
    importFile,
    exportFile,
    listRecords,
  };
}
