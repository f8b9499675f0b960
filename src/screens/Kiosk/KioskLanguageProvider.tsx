import i18next from 'i18next';
import { type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { IntakeLanguage } from '../../domain/intake/types';

interface KioskLanguageProviderProps {
  language: IntakeLanguage;
  children: ReactNode;
}

/** Translates its children with a separate i18next instance, so the staff app keeps its language. */
export function KioskLanguageProvider({ language, children }: KioskLanguageProviderProps) {
  const instance = useMemo(() => i18next.cloneInstance({ lng: language }), [language]);
  return <I18nextProvider i18n={instance}>{children}</I18nextProvider>;
}
