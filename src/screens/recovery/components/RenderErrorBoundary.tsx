import { Component, type ReactNode } from 'react';
import { logError } from '../../../services/errorLog';
import RenderErrorScreen from '../RenderErrorScreen';

interface Props {
  onError: () => void;
  children: ReactNode;
}

interface State {
  hasError: boolean;
}

export default class RenderErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    logError('renderScreen', error);
    this.props.onError();
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <RenderErrorScreen onContinue={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
