// Hermes lacks Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import type {Language} from '@servitakt/domain';
import {createInstance, type i18n} from 'i18next';
import {de} from './de';
import {en} from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof de};
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: {de: {translation: de}, en: {translation: en}},
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: {escapeValue: false},
  });
  return instance;
}
