export const languages = ['en', 'ko'] as const;
export type Language = (typeof languages)[number];

/** Bundled content that exists in every supported language. */
export type LocalizedText = Readonly<Record<Language, string>>;
