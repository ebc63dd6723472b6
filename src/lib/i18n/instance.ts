// Hermes has no Intl.PluralRules, and i18next would silently choose the wrong plural form.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from '@/locales/en';
import { es } from '@/locales/es';
import { id } from '@/locales/id';
import { th } from '@/locales/th';
import { vi } from '@/locales/vi';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {
    en: { translation: en },
    es: { translation: es },
    vi: { translation: vi },
    th: { translation: th },
    id: { translation: id },
  },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt them.
  interpolation: { escapeValue: false },
});
