import Head from 'expo-router/head';
import { useT } from '@/hooks/i18n';

/** Names the browser's tab, its history entry and a bookmark after the page on show. */
export function TabTitle({ title }: { title: string }) {
  const t = useT();
  return (
    <Head>
      <title>{[title, t('entrance.appName')].join(' · ')}</title>
    </Head>
  );
}
