import { defineCatalog } from '../define-catalog';

export const settingsCatalog = defineCatalog({ en: {}, ko: {} });
