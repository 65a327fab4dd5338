import { reloadAppAsync } from 'expo';
import { Component, type ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from './empty_state';
import { Frame } from '@/components/ui/layout/screen';

/** Keeps one broken screen, or one whose code could not be fetched, from blanking the app. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Frame>
        <EmptyState
          icon="alert-circle-outline"
          title="This screen did not open"
          message="Your drafts are safe. Check your connection and try again."
        >
          <Button icon="refresh" label="Retry" onPress={() => void reloadAppAsync()} />
        </EmptyState>
      </Frame>
    );
  }
}
