import { defineCatalog } from '../define-catalog';

export const drillCatalog = defineCatalog({ en: {}, ko: {} });
