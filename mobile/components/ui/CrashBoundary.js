import { Component } from 'react';
import { EmptyState } from './EmptyState.js';
import { Screen } from './Screen.js';

/** A screen that fails to draw says so, and leaves the rest of the app, with its unsent work, within reach. */
export class CrashBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          title="This screen could not be shown"
          message={`Your data is safe. ${error.message}`}
          action={{ title: 'Try again', onPress: () => this.setState({ error: null }) }}
        />
      </Screen>
    );
  }
}
