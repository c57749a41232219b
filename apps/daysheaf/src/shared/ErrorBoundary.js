import { Button, StatusMessage } from '@daysheaf/ui';
import { Component } from 'react';
import { ServicesContext } from '../context/ServicesContext.js';

/** Logs a rendering error of its children and offers to render them again. */
class ErrorBoundary extends Component {
  static contextType = ServicesContext;

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  state = { hasFailed: false };

  componentDidCatch(error) {
    this.context.logger.error('renderFailed', error);
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <StatusMessage
        icon="alert-circle-outline"
        title="Something went wrong"
        description="This screen couldn’t be shown. Everything you saved is safe."
      >
        <Button label="Try again" onPress={() => this.setState({ hasFailed: false })} />
      </StatusMessage>
    );
  }
}

export default ErrorBoundary;
