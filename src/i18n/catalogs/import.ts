import { defineCatalog } from '../define-catalog';

export const importCatalog = defineCatalog({ en: {}, ko: {} });
