export const LANGUAGES = ["ja", "en"] as const;
export type Language = (typeof LANGUAGES)[number];
export type Wording = Record<Language, string>;

/** Japanese, unless the tag (or the first tag of an Accept-Language header) names another language. */
export const languageOf = (tag: string | null | undefined): Language => (!tag || /^(ja|\*)/i.test(tag) ? "ja" : "en");
