import { mailLink, type OrderText } from '@shift/domain/shopping/order-text';
import { Linking, Platform } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { copyText } from '@/services/clipboard';
import { html } from '@/services/html';
import type { TextKey } from '@/services/i18n';
import { printPage } from '@/services/print';
import { shareText } from '@/services/share';

export interface WayToSend {
  label: TextKey;
  icon: IconName;
  /** False if the person backed out. */
  send(text: OrderText, contact: string): Promise<boolean | void>;
}

const share: WayToSend = {
  label: 'common.share',
  icon: 'share-variant',
  send: ({ subject, body }) => shareText(body, subject),
};

const inBrowser: WayToSend[] = [
  {
    label: 'common.email',
    icon: 'email-outline',
    send: (text, contact) => Linking.openURL(mailLink(contact, text)),
  },
  { label: 'common.copy', icon: 'content-copy', send: ({ body }) => copyText(body) },
  {
    label: 'common.print',
    icon: 'printer-outline',
    send: ({ subject, body }) =>
      printPage(
        subject,
        html`<h1>${subject}</h1>
          ${body.split('\n').map((line) => html`${line}<br />`)}`,
      ),
  },
];

/** A phone's share sheet has mail, copy and print in it. A browser may have no share sheet at all. */
export function waysToSend(): WayToSend[] {
  if (Platform.OS !== 'web') return [share];
  return 'share' in navigator ? [share, ...inBrowser] : inBrowser;
}
