import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en, type Messages } from './en';
import { ptBR } from './pt-BR';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, 'pt-BR': { translation: ptBR } },
  lng: 'en',
  initAsync: false,
  showSupportNotice: false,
  // React draws text as text, so escaping here would show the escapes.
  interpolation: { escapeValue: false },
});
