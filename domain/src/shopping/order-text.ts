import type { SupplierFields } from '../api/orders';
import type { LocalDate } from '../calendar';
import type { Format } from '../i18n/format';
import type { MessageValues } from '../i18n/translator';
import { nextDelivery } from '../inventory/forecast';
import type { KnownUnit } from '../inventory/units';
import { createStockWording, type Packed } from '../inventory/wording';

type OrderKey = 'subject' | 'greeting' | 'request' | 'requestOn' | 'customerNumber' | 'closing';
type Translate = (key: `orderText.${OrderKey}` | `units.${KnownUnit}`, values?: MessageValues) => string;

export interface OrderDraft {
  supplier: Pick<SupplierFields, 'customerNumber' | 'deliveryDays'> | undefined;
  lines: readonly { name: string; amount: number; item: Packed | undefined }[];
  business: { name: string; address: string };
  senderName: string;
  today: LocalDate;
}

export interface OrderText {
  subject: string;
  body: string;
}

/** `t` and `format` speak the supplier's language. */
export function orderText(
  { supplier, lines, business, senderName, today }: OrderDraft,
  t: Translate,
  format: Format,
): OrderText {
  const wording = createStockWording(t, format);
  const due = nextDelivery(supplier?.deliveryDays ?? [], today);
  const paragraphs = [
    [t('orderText.greeting')],
    [due ? t('orderText.requestOn', { date: format.date(due, 'long') }) : t('orderText.request')],
    lines.map(({ name, amount, item }) => {
      if (item) return `- ${name}: ${wording.inPacks(amount, item)}`;
      // A note often holds its own amount, as in "3 kg of ice".
      return amount === 1 ? `- ${name}` : `- ${name}: ${format.number(amount)}`;
    }),
    [supplier?.customerNumber && t('orderText.customerNumber', { number: supplier.customerNumber })],
    [t('orderText.closing'), senderName, business.name, business.address],
  ];
  return {
    subject: t('orderText.subject', { business: business.name }),
    body: paragraphs
      .map((paragraph) => paragraph.filter(Boolean).join('\n'))
      .filter(Boolean)
      .join('\n\n')
      // An SMS has no no-break space.
      .replaceAll('\u00a0', ' '),
  };
}

/** A contact is free text, such as "Mr Huber, 089 123456, huber@example.com". */
export function mailLink(contact: string, { subject, body }: OrderText): string {
  const address = /[^\s,;:<>()@]+@[^\s,;:<>()@]+\.\w+/.exec(contact)?.[0] ?? '';
  const recipient = address.split('@').map(encodeURIComponent).join('@');
  return `mailto:${recipient}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body.replace(/\n/g, '\r\n'))}`;
}
