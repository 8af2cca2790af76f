import { Component, type ReactNode } from 'react';
import { EmptyState } from '../design-system/components/EmptyState';

interface CrashBoundaryState {
  hasCrashed: boolean;
}

/** Replaces a tree that threw while rendering. React itself reports the error. */
export class CrashBoundary extends Component<{ children: ReactNode }, CrashBoundaryState> {
  override state: CrashBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <EmptyState
        illustration="barrier"
        tint="amber"
        title="Something went wrong"
        message="Your cart and your orders are safe."
        action={{ label: 'Start again', onPress: () => this.setState({ hasCrashed: false }) }}
      />
    );
  }
}
