// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as sections from './sections';

export type Language = 'en' | 'zh';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', zh: '中文' };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Name in keyof typeof sections]: (typeof sections)[Name]['en'] } };
  }
}

function buildResource(language: Language): { translation: object } {
  const entries = Object.entries(sections).map(([name, section]) => [name, section[language]]);
  return { translation: Object.fromEntries(entries) };
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: buildResource('en'), zh: buildResource('zh') },
  // React Native's Text shows any string as text.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language === 'zh' ? 'zh' : 'en';
}
