import { defineCatalog } from '../define-catalog';

export const trashCatalog = defineCatalog({ en: {}, ko: {} });
