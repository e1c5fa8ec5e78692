import { Component, type ReactNode } from 'react';
import { useT } from '@/hooks/i18n';
import { CrashNotice } from './CrashScreen';
import { Screen } from './Screen';

function FailedPage() {
  const t = useT();
  return (
    <Screen title={t('entrance.appName')}>
      <CrashNotice />
    </Screen>
  );
}

/** A page that crashes leaves the menu and the other pages working. */
export class PageBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    return this.state.hasFailed ? <FailedPage /> : this.props.children;
  }
}
