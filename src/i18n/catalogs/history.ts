import { defineCatalog } from '../define-catalog';

export const historyCatalog = defineCatalog({ en: {}, ko: {} });
