import { Component, type ReactNode } from 'react';
import { reportCrash } from '@/utils/crashReports';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface ErrorBoundaryProps {
  children: ReactNode;
  /** Runs before the children are drawn again. */
  onReset: () => void;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  componentDidCatch(error: Error): void {
    reportCrash(error);
  }

  reset = (): void => {
    this.props.onReset();
    this.setState({ crashed: false });
  };

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="construct-outline"
          title="Something went wrong"
          message="This screen ran into a problem. Your gifts, pledges and coupons are safe."
        >
          <Button label="Back to Discover" onPress={this.reset} />
        </EmptyState>
      </Screen>
    );
  }
}
