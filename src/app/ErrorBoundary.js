import { Component } from 'react';
import { FailureScreen } from './FailureScreen';

export class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    if (this.state.error === null) {
      return this.props.children;
    }
    return (
      <FailureScreen
        title="Something went wrong"
        message="Tallyside couldn’t show that screen. Everything you saved is still on this phone."
        error={this.state.error}
        onRetry={() => this.setState({ error: null })}
      />
    );
  }
}
