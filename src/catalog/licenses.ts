import type { LicenseNotice, LicenseNotices } from '@/domain/license-notice';

import licenseNotices from '../../content/licenses.json';

export interface LicenseEntry extends Omit<LicenseNotice, 'names'> {
  name: string;
}

/** Returns one entry for each font or library, sorted by name. */
export function getLicenseEntries(category: keyof LicenseNotices): LicenseEntry[] {
  const notices: LicenseNotice[] = licenseNotices[category];
  return notices
    .flatMap(({ names, license, text }) => names.map((name) => ({ name, license, text })))
    .sort((left, right) => (left.name < right.name ? -1 : 1));
}
