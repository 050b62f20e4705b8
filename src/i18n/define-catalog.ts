interface Strings {
  [key: string]: string | Strings;
}

/** Korean has one plural form, so it has every English key except those that end in `_one`. */
type KoreanStrings<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : KoreanStrings<English[Key]>;
};

interface Catalog<English> {
  en: English;
  ko: NoInfer<KoreanStrings<English>>;
}

/** Makes a missing or extra translation a type error. */
export function defineCatalog<English extends Strings>(
  catalog: Catalog<English>,
): Catalog<English> {
  return catalog;
}
