import { Component } from 'react';
import { Button } from '../ui/Button.js';
import { EmptyState } from '../ui/EmptyState.js';

export function FailureScreen({ message, children }) {
  return (
    <EmptyState icon="alert-circle-outline" title="Something went wrong" message={message}>
      {children}
    </EmptyState>
  );
}

/** Contains render errors. The recorder and the other controllers run outside React. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen message="This screen could not be shown. Your tracks are safe, and a recording keeps running.">
        <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
      </FailureScreen>
    );
  }
}
