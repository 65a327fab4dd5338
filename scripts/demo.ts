import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { addSampleCommunity, drawPageToScan } from '../server/src/local/samples/community.ts';
import { serve } from '../server/src/serve.ts';

const dataDir = mkdtempSync('/tmp/vitrine-demo-');
process.on('exit', () => rmSync(dataDir, { recursive: true, force: true }));

// No other setting is read, so that samples can never land in a real database.
const server = await serve({ PORT: process.env.PORT, DATA_DIR: dataDir }, { sampleData: true });
console.log('Adding sample data…');
const email = await addSampleCommunity(server);
const page = `${dataDir}/binder-page.jpg`;
writeFileSync(page, await drawPageToScan(server.ctx));
console.log(`To see a page named, choose Add items, then Scan a page, and pick ${page}.`);
console.log(`Sign in as ${email} with the code 000000. All of it is deleted when you stop.`);
