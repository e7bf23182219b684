import type { ReactNode } from 'react';

import { Component } from 'react';

import { FailureScreen } from '@/screens/Failure';

interface BoundaryState {
  error: Error | null;
}

export class RenderErrorBoundary extends Component<
  { children: ReactNode },
  BoundaryState
> {
  override state: BoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): BoundaryState {
    return { error };
  }

  override render() {
    const { error } = this.state;
    return error ? (
      <FailureScreen
        error={error}
        onRetry={() => this.setState({ error: null })}
        type="render"
      />
    ) : (
      this.props.children
    );
  }
}
