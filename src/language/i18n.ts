// Hermes has no Intl.PluralRules, without which i18next prints a plural's key.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import type {Language} from '../../domain/language';
import * as en from './en';
import * as zh from './zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export const createI18n = (language: Language) => {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: false,
    resources: {en: {translation: {...en}}, zh: {translation: {...zh}}},
    initAsync: false,
    // React Native draws text as text, so there is nothing to escape.
    interpolation: {escapeValue: false},
  });
  return i18n;
};
