import { getLicenseEntries } from '@/catalog/licenses';

import committedNotices from '../../content/licenses.json';
import packageJson from '../../package.json';
import { collectLicenseNotices } from './collect-license-notices';

describe('content/licenses.json (update with "npm run generate:licenses")', () => {
  test('lists exactly the dependencies of package.json', () => {
    const names = getLicenseEntries('libraries').map((entry) => entry.name);

    expect(names).toEqual(Object.keys(packageJson.dependencies).sort());
  });

  test('matches the licence files of the installed packages', () => {
    expect(committedNotices).toEqual(collectLicenseNotices());
  });
});
