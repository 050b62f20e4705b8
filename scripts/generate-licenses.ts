import { writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';

import { collectLicenseNotices } from './licenses/collect-license-notices';

const OUTPUT_PATH = 'content/licenses.json';

async function generateLicenses(): Promise<void> {
  const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  writeFileSync(OUTPUT_PATH, await format(JSON.stringify(collectLicenseNotices()), options));
}

void generateLicenses();
