import {LANGUAGES, type Language, type LocalizedText} from '../../language';
import type {GtfsTable} from './table';

const LANGUAGE_TAGS: Record<Language, RegExp> = {
  en: /^en(-|$)/i,
  zh: /^zh(-hans|-cn|$)/i,
};

/** Reads translations.txt. A name without a translation is used as it is in both languages. */
export const createTranslationReader = () => {
  const byRecordId = new Map<string, string>();
  const byFieldValue = new Map<string, string>();

  const table: GtfsTable = {
    file: 'translations.txt',
    isOptional: true,
    requiredColumns: [],
    readRow(row) {
      const language = LANGUAGES.find(candidate =>
        LANGUAGE_TAGS[candidate].test(row.getText('language')),
      );
      if (!language) {
        return;
      }
      // The translated columns have distinct names across tables, so `table_name` is redundant.
      const prefix = `${language}:${row.getText('field_name')}`;
      const recordId = row.getText('record_id');
      const translation = row.getDisplayText('translation');
      if (recordId) {
        const recordSubId = row.getText('record_sub_id');
        byRecordId.set(`${prefix}:${recordSubId}:${recordId}`, translation);
      } else {
        byFieldValue.set(
          `${prefix}:${row.getText('field_value')}`,
          translation,
        );
      }
    },
  };

  const translateField = (
    column: string,
    value: string,
    recordId: string,
    recordSubId = '',
  ): LocalizedText => {
    const translateTo = (language: Language) =>
      byRecordId.get(`${language}:${column}:${recordSubId}:${recordId}`) ||
      byFieldValue.get(`${language}:${column}:${value}`) ||
      value;
    return {zh: translateTo('zh'), en: translateTo('en')};
  };

  return {table, translateField};
};

export type TranslateField = ReturnType<
  typeof createTranslationReader
>['translateField'];
