import { defineCatalog } from '../define-catalog';

export const purchaseCatalog = defineCatalog({ en: {}, ko: {} });
