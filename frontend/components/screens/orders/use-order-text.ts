import { createFormat } from '@shift/domain/i18n/format';
import type { Language } from '@shift/domain/languages';
import type { SupplierGroup } from '@shift/domain/shopping/groups';
import { orderText, type OrderText } from '@shift/domain/shopping/order-text';
import { useEffect, useState } from 'react';
import { useToday } from '@/hooks/now';
import { useMe } from '@/hooks/session';
import { loadTranslator, useI18n, type Translate } from '@/services/i18n';

interface Voice {
  language: Language;
  t: Translate;
}

/** Null while the supplier's language loads. If it cannot be loaded, the text is in the app's. */
export function useOrderText({
  supplier,
  lines,
}: SupplierGroup): (OrderText & { language: Language }) | null {
  const { business, member } = useMe();
  const today = useToday();
  const own: Voice = useI18n();
  const language = supplier?.language ?? own.language;
  const [loaded, setLoaded] = useState<Voice | null>(null);

  useEffect(() => {
    loadTranslator(language).then(
      (t) => setLoaded({ language, t }),
      () => setLoaded(own),
    );
  }, [language, own]);

  const voice = language === own.language ? own : loaded;
  if (!voice) return null;
  const draft = { supplier, lines, business, senderName: member.name, today };
  return {
    ...orderText(draft, voice.t, createFormat(voice.language, business.timezone)),
    language: voice.language,
  };
}
