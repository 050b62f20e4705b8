import { defineCatalog } from '../define-catalog';

export const readCatalog = defineCatalog({ en: {}, ko: {} });
