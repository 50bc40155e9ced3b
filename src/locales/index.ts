import { getLocales } from 'expo-localization';
import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/api/types';

import { en } from './en';
import { tr } from './tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each language is named in itself. */
export const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'tr', label: 'Türkçe' },
];

export function createTranslator(): i18n {
  const translator = createInstance();
  void translator.init({
    resources: { en: { translation: en }, tr: { translation: tr } },
    lng: getLocales()[0]?.languageCode === 'tr' ? 'tr' : 'en',
    fallbackLng: 'en',
    initAsync: false,
    // React never interprets the result as markup.
    interpolation: { escapeValue: false },
  });
  return translator;
}
