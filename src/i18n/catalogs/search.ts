import { defineCatalog } from '../define-catalog';

export const searchCatalog = defineCatalog({ en: {}, ko: {} });
