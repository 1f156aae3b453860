import { createInstance, type i18n } from 'i18next';

import { english } from './en';
import { spanish } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

const DEFAULT_LANGUAGE_TAG = 'en-GB';
const resources = { en: { translation: english }, es: { translation: spanish } };

/** The first of `languageTags` whose language is translated. Its region formats dates. */
export function selectLanguageTag(languageTags: string[]): string {
  return languageTags.find((tag) => tag.split('-')[0] in resources) ?? DEFAULT_LANGUAGE_TAG;
}

export function createI18n(languageTags: string[]): i18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: selectLanguageTag(languageTags),
    fallbackLng: 'en',
    initAsync: false,
    // React Native renders text, not markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
