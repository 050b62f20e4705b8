import { defineCatalog } from '../define-catalog';

export const backupCatalog = defineCatalog({ en: {}, ko: {} });
