import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessagePanel } from './MessagePanel';
import { PillButton } from './PillButton';
import { ScreenLayout } from './ScreenLayout';

function CrashPanel({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout
      title={t('common.appName')}
      footer={<PillButton label={t('common.crash.action')} onPress={onRestart} />}
    >
      <MessagePanel
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.crash.title')}
        body={t('common.crash.body')}
      />
    </ScreenLayout>
  );
}

interface ErrorBoundaryState {
  hasCrashed: boolean;
}

/** Replaces a crashed tree with a way back. The error is not shown, since it may hold user data. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashPanel onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}
