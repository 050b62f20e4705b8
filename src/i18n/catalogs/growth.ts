import { defineCatalog } from '../define-catalog';

export const growthCatalog = defineCatalog({ en: {}, ko: {} });
