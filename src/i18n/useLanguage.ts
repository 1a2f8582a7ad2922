import { useTranslation } from 'react-i18next';

import type { Language } from '@/domain/language';

/** The UI language, which selects the variant of a `LocalizedText`. */
export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
