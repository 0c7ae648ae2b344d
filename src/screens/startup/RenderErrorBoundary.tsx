import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { MessageState } from '../../components/feedback/MessageState';
import { IconBadge } from '../../components/icons/IconBadge';
import { Screen } from '../../components/layout/Screen';

function RenderErrorScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation('startup');
  return (
    <Screen footer={<Button label={t('renderError.restart')} icon="refresh" onPress={onRestart} />}>
      <MessageState
        illustration={<IconBadge name="bug-outline" />}
        title={t('renderError.title')}
        message={t('renderError.message')}
      />
    </Screen>
  );
}

/** Replaces `children` after a render error. A restart mounts them again from their first screen. */
export class RenderErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    hideSplashScreen();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RenderErrorScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}
