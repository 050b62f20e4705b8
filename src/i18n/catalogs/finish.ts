import { defineCatalog } from '../define-catalog';

export const finishCatalog = defineCatalog({ en: {}, ko: {} });
