import { Component, type ReactNode } from 'react';
import { FailureScreen } from './FailureScreen';

interface RenderErrorBoundaryProps {
  children: ReactNode;
}

interface RenderErrorBoundaryState {
  hasError: boolean;
}

/** Replaces the screens after a render error. Recording runs outside React and continues. */
export class RenderErrorBoundary extends Component<
  RenderErrorBoundaryProps,
  RenderErrorBoundaryState
> {
  state: RenderErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): RenderErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return <FailureScreen cause="render" onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
