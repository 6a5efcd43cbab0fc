import { Component } from 'react';

import { CrashScreen } from './CrashScreen';

/** A restart mounts `children` afresh. The store and the services keep running meanwhile. */
export class ErrorBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    return this.state.hasCrashed ? (
      <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
