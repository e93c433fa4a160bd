import { Component } from 'react';

import { RestartView } from './RestartView';

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <RestartView
        title="Oops, we tripped!"
        message="Your stars and stickers are safe. Let’s start again."
        onRestart={() => this.setState({ hasError: false })}
      />
    );
  }
}
