import type { i18n as I18n, TFunction } from 'i18next';
import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';
// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- the one subscription
import { useTranslation as useI18next } from 'react-i18next';

import type { Language } from '@/domain/language';

interface Translation {
  t: TFunction;
  /** The UI language, which selects the variant of a `LocalizedText`. */
  language: Language;
}

const TranslationContext = createContext<Translation | null>(null);

/** Shares one subscription, because each use of react-i18next's hook copies the whole instance. */
export function TranslationProvider({
  i18n,
  children,
}: PropsWithChildren<{ i18n: I18n }>): ReactElement {
  const { t, i18n: currentI18n } = useI18next('translation', { i18n });
  const language = currentI18n.language as Language;
  return <TranslationContext value={{ t, language }}>{children}</TranslationContext>;
}

export function useTranslation(): Translation {
  const translation = use(TranslationContext);
  if (translation === null) throw new Error('useTranslation requires a TranslationProvider');
  return translation;
}
