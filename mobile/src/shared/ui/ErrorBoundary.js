import { Component } from 'react';
import { Interlude } from './Interlude.js';

/** Shows a message in place of children that throw while rendering. React has no hook for this. */
export class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  render() {
    if (!this.state.failed) return this.props.children;
    return (
      <Interlude
        icon="⚠️"
        title="This screen could not be shown"
        message="Everything that you saved is safe."
        action={{ label: 'Try again', onPress: () => this.setState({ failed: false }) }}
      />
    );
  }
}
