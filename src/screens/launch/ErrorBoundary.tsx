import { Component, type ReactNode } from 'react';
import { FailureScreen } from './FailureScreen';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** An uncaught render error would end the process, and the accessibility service with it. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <FailureScreen failure="crashed" onRetry={() => this.setState({ hasError: false })} />;
  }
}
