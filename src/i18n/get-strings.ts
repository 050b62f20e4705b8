import type { Language } from '@/domain/settings';

import { backupCatalog } from './catalogs/backup';
import { commonCatalog } from './catalogs/common';
import { drillCatalog } from './catalogs/drill';
import { editorCatalog } from './catalogs/editor';
import { finishCatalog } from './catalogs/finish';
import { growthCatalog } from './catalogs/growth';
import { historyCatalog } from './catalogs/history';
import { importCatalog } from './catalogs/import';
import { purchaseCatalog } from './catalogs/purchase';
import { readCatalog } from './catalogs/read';
import { reviseCatalog } from './catalogs/revise';
import { searchCatalog } from './catalogs/search';
import { settingsCatalog } from './catalogs/settings';
import { shellCatalog } from './catalogs/shell';
import { trashCatalog } from './catalogs/trash';
import { worksCatalog } from './catalogs/works';
import { writeCatalog } from './catalogs/write';

const CATALOGS = {
  backup: backupCatalog,
  common: commonCatalog,
  drill: drillCatalog,
  editor: editorCatalog,
  finish: finishCatalog,
  growth: growthCatalog,
  history: historyCatalog,
  import: importCatalog,
  purchase: purchaseCatalog,
  read: readCatalog,
  revise: reviseCatalog,
  search: searchCatalog,
  settings: settingsCatalog,
  shell: shellCatalog,
  trash: trashCatalog,
  works: worksCatalog,
  write: writeCatalog,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Name in keyof typeof CATALOGS]: (typeof CATALOGS)[Name]['en'] } };
  }
}

/** Returns every string of `language`, under the name of its catalog. */
export function getStrings(language: Language): Record<string, object> {
  return Object.fromEntries(
    Object.entries(CATALOGS).map(([name, catalog]) => [name, catalog[language]]),
  );
}
