import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { FailureScreen } from './failure-screen';

/** `onRetry` must remount the boundary. */
type ErrorBoundaryProps = PropsWithChildren<{ onRetry: () => void }>;

interface ErrorBoundaryState {
  error: Error | null;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  render(): ReactNode {
    const { error } = this.state;
    return error ? (
      <FailureScreen error={error} onRetry={this.props.onRetry} />
    ) : (
      this.props.children
    );
  }
}
