import { createFormat, type Format } from '@shift/domain/i18n/format';
import type { Language } from '@shift/domain/languages';
import { useStore } from 'zustand';
import { client } from '@/services/client';
import { useI18n, type Translate } from '@/services/i18n';

const formats = new Map<string, Format>();

export function useT(): Translate {
  return useI18n((state) => state.t);
}

export function useLanguage(): Language {
  return useI18n((state) => state.language);
}

/** Numbers and dates in the app's language, and times in the business's timezone, wherever the phone is. */
export function useFormat(timezone?: string): Format {
  const language = useLanguage();
  const zone = useStore(
    client.session,
    (session) => timezone ?? (session.status === 'member' ? session.me.business.timezone : 'UTC'),
  );
  return formatFor(language, zone);
}

function formatFor(language: Language, timezone: string): Format {
  const key = `${language} ${timezone}`;
  const format = formats.get(key) ?? createFormat(language, timezone);
  formats.set(key, format);
  return format;
}
