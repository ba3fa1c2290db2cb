import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  // Hermes has no Intl.PluralRules. For a language code without a region,
  // i18next then applies its built-in `_one` and `_other` rule.
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Strings are rendered as text, never as HTML.
  interpolation: { escapeValue: false },
});
