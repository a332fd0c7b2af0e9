import { Component, type ReactNode } from 'react';

import { Button } from '../base/button';
import { ExportFallbackButton } from '../transfer/export-fallback-button';
import { NoticeScreen } from './notice-screen';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <NoticeScreen
        icon="cloud"
        title="Something went wrong"
        message="Awhile couldn't show that screen. Your trackers and their history are safe on this phone."
      >
        <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
        <ExportFallbackButton />
      </NoticeScreen>
    );
  }
}
