/** The licence of one font, or of the packages whose licence files are identical. */
export interface LicenseNotice {
  names: string[];
  /** An SPDX expression. */
  license: string;
  /** `null` when the package ships no licence file. */
  text: string | null;
}

export type LicenseNotices = Record<'fonts' | 'libraries', LicenseNotice[]>;
