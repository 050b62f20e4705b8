import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as z from 'zod/mini';

import type { LicenseNotice, LicenseNotices } from '@/domain/license-notice';

import packageJson from '../../package.json';

const MODULES_DIRECTORY = 'node_modules';
const FONT_LICENSE_PATHS = {
  'Gowun Batang': '@expo-google-fonts/gowun-batang/LICENSE_FONT',
  Pretendard: 'pretendard/dist/LICENSE.txt',
};

const packageSchema = z.object({ license: z.string() });

/** Joins the hard-wrapped lines of each paragraph and drops rules, so that the text reflows. */
function readLicenseText(filePath: string): string {
  return readFileSync(filePath, 'utf8')
    .replace(/^[-=]{3,}\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

function readPackageNotice(packageName: string): LicenseNotice {
  const directory = path.join(MODULES_DIRECTORY, packageName);
  const manifest = readFileSync(path.join(directory, 'package.json'), 'utf8');
  const fileName = readdirSync(directory).find((name) => /^licen[cs]e(\.\w+)?$/i.test(name));
  return {
    names: [packageName],
    license: packageSchema.parse(JSON.parse(manifest)).license,
    text: fileName ? readLicenseText(path.join(directory, fileName)) : null,
  };
}

function mergeIdenticalNotices(notices: readonly LicenseNotice[]): LicenseNotice[] {
  const noticesByContent = new Map<string, LicenseNotice>();
  for (const notice of notices) {
    const key = JSON.stringify([notice.license, notice.text]);
    const earlierNames = noticesByContent.get(key)?.names ?? [];
    noticesByContent.set(key, { ...notice, names: [...earlierNames, ...notice.names] });
  }
  return [...noticesByContent.values()];
}

/** Reads the licences of the fonts and of the installed `dependencies` of package.json. */
export function collectLicenseNotices(): LicenseNotices {
  return {
    fonts: Object.entries(FONT_LICENSE_PATHS).map(([name, licensePath]) => ({
      names: [name],
      license: 'OFL-1.1',
      text: readLicenseText(path.join(MODULES_DIRECTORY, licensePath)),
    })),
    libraries: mergeIdenticalNotices(Object.keys(packageJson.dependencies).map(readPackageNotice)),
  };
}
