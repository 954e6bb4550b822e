import { useTranslation } from 'react-i18next';
import type { Language } from '@/domain/records';
import { formatsFor } from '@/lib/i18n/formats';
import { namingFor } from '@/lib/i18n/naming';
import { usePractice } from './use-practice';

/** Texts, formats and names, in her language and the practice's time zone. */
export function useWords() {
  const { t, i18n } = useTranslation();
  const { settings, preferences } = usePractice();
  const language = i18n.language as Language;
  return {
    t,
    language,
    format: formatsFor(language, settings.timeZone),
    name: namingFor(t, Boolean(preferences.discreet)),
  };
}

export type Words = ReturnType<typeof useWords>;
