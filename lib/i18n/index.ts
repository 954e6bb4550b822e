import './plural-rules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from '@/domain/records';
import en from './locales/en.json';
import ru from './locales/ru.json';
import { savedLanguage } from './saved-language';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const deviceLanguage = () =>
  getLocales()
    .map(({ languageCode }) => languageCode)
    .find((code) => code === 'ru' || code === 'en');

export const i18n = createInstance();
void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, ru: { translation: ru } },
  lng: savedLanguage.read() ?? deviceLanguage() ?? 'en',
  initAsync: false,
  showSupportNotice: false,
  // React renders these as text, never as markup.
  interpolation: { escapeValue: false },
});

export const currentLanguage = () => i18n.language as Language;

export function chooseLanguage(language: Language) {
  savedLanguage.write(language);
  void i18n.changeLanguage(language);
}
