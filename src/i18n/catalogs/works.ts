import { defineCatalog } from '../define-catalog';

export const worksCatalog = defineCatalog({ en: {}, ko: {} });
