import {
  chooseFile,
  confirmImport,
  downloadText,
  finishCheck,
  previewFile,
} from '../support/adminImports';
import { demoTest as test } from '../support/adminTest';

const STORES_FILE = `Mall,Brand,Category,Opens,Closes,Location,Manager
Pasyal Bay City,Lola’s Bakeshop,Food,7:00 AM,9:00 PM,Ground Floor,Ana
Pasyal Bay City,Dahon Home,Essentials,10:00 AM,10:00 PM,"Level 3, South Wing",Ben`;

const DAMAGED_CARDS_FILE = `Card number,Name,Mobile number,Points
7.00012E+15,Maria Santos,0917 123 4567,120
7000123456789030,Jose Cruz,0918 555 0101,1.250
7000 1234 5678 9010,Liza Ramos,8123 4567,40
,Paolo Lim,0920 555 0199,ten`;

function buildPriceFile(exportText) {
  const rows = exportText
    .split('\r\n')
    .filter(line => line.startsWith('Pasyal Bay City,'))
    .slice(0, 24);
  const editedRows = rows.map((line, index) => {
    const [mall, brand, sku] = line.split(',');
    return [mall, brand, sku, index % 3 === 0 ? 39 : '', 20 + index * 5].join(',');
  });
  return ['Mall,Brand,SKU,Sale price,Stock', ...editedRows].join('\n');
}

test('admin imports', async ({ admin, server }) => {
  test.slow();
  await admin.signIn();
  await admin.captureStates('imports', '/imports');
  await chooseFile(admin, 'prices.csv', Buffer.from('Niño', 'latin1'));
  await admin.waitForText('UTF-8');
  await admin.captureScreen('imports-refused');

  const exportText = await downloadText(admin, 'Export CSV');
  await admin.page.route(
    '**/admin/imports',
    async route => {
      await admin.captureScreen('imports-uploading');
      await route.continue();
    },
    { times: 1 },
  );
  await chooseFile(admin, 'products-2027-01-08.csv', exportText);
  await admin.waitForText('Checking every row');
  await admin.captureScreen('import-checking');
  await finishCheck(admin, server);
  await admin.waitForText('Nothing to change');
  await admin.captureScreen('import-unchanged');

  await admin.clickButton('Discard');
  await previewFile(admin, server, 'January sale.csv', buildPriceFile(exportText));
  await admin.captureStates('import', new URL(admin.page.url()).hash.slice(1));
  for (const status of ['applying', 'failed', 'outdated']) {
    await server.updateImport('January sale.csv', { status, progressPct: 64 });
    await admin.page.reload();
    await admin.waitUntilLoaded();
    await admin.captureScreen(`import-${status}`);
  }

  await admin.openPath('/imports?kind=loyaltyCards');
  await previewFile(admin, server, 'Members.csv', DAMAGED_CARDS_FILE);
  await admin.captureScreen('import-invalid');

  await admin.openPath('/imports?kind=stores');
  await previewFile(admin, server, 'New tenants.csv', STORES_FILE);
  await admin.captureScreen('import-new');
  await confirmImport(admin, server);
  await admin.captureScreen('import-completed');
  await admin.openPath('/imports?kind=stores');
  await admin.captureScreen('imports-history');

  await admin.openPath('/stores');
  await admin.page.getByRole('row').getByRole('link').first().click();
  await admin.clickButton('Copy to other malls');
  await admin.getByRole('checkbox', 'All malls').check();
  await admin.captureScreen('imports-copy');
});
