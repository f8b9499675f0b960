import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import spanishKiosk from './es/kiosk.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Only the kiosk is translated. The type makes a missing Spanish string a compile error. */
const es: Pick<typeof en, 'kiosk'> = { kiosk: spanishKiosk };

void i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en }, es: { translation: es } },
  initAsync: false,
  // React renders values as text, so HTML escaping would only garble names such as O'Brien.
  interpolation: { escapeValue: false },
});

/** For code outside components. Components use `useTranslation`. */
export const t = i18next.t;
