import {z} from 'zod';

export const LANGUAGES = ['zh', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Our own wording, which always exists in both languages. */
export type LocalizedText = Record<Language, string>;

/** NUL and half a surrogate pair: PostgreSQL can store neither. */
export const isStorable = (text: string): boolean =>
  !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);

const partnerText = z.string().max(4000).refine(isStorable);

/** A name from a partner's catalogue, whose English form is optional. */
export const catalogueText = z.object({
  zh: partnerText.min(1),
  en: partnerText.optional(),
});
export type CatalogueText = z.infer<typeof catalogueText>;

export const localizeText = (text: CatalogueText, language: Language): string =>
  text[language] || text.zh;
