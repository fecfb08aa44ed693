import { Component, type ReactNode } from 'react';
import { Page } from './Page';
import { LoadFailure } from './States';
import { failureMessage } from './useDialogs';

interface Props {
  /** Drawn over the failure, so that there is a way back. */
  header?: ReactNode;
  children: ReactNode;
}

interface State {
  problem: string | null;
}

/** Keeps a fault in one screen from blanking the app. */
export class ErrorBoundary extends Component<Props, State> {
  override state: State = { problem: null };

  static getDerivedStateFromError(error: unknown): State {
    return { problem: failureMessage(error) };
  }

  override render(): ReactNode {
    if (this.state.problem === null) return this.props.children;
    return (
      <Page centered header={this.props.header}>
        <LoadFailure
          title="This screen ran into a problem"
          message={`Your saved records are safe. ${this.state.problem}`}
          onRetry={() => this.setState({ problem: null })}
        />
      </Page>
    );
  }
}
