import { defineCatalog } from '../define-catalog';

export const reviseCatalog = defineCatalog({ en: {}, ko: {} });
