import { Component, type ErrorInfo, type ReactElement, type ReactNode } from 'react';
import { useDevice, type Device } from '../../lib/device';
import { CrashView } from './CrashView';

interface RenderErrorCatcherProps {
  onError: Device['reportRenderError'];
  children: ReactNode;
}

interface RenderErrorCatcherState {
  hasError: boolean;
}

/** React offers error boundaries only to class components. */
class RenderErrorCatcher extends Component<RenderErrorCatcherProps, RenderErrorCatcherState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): RenderErrorCatcherState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown, { componentStack }: ErrorInfo): void {
    this.props.onError(error, componentStack ?? '');
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashView onRecover={() => this.setState({ hasError: false })} />;
  }
}

/** Reports an error that its children throw while rendering, and replaces them with CrashView. */
export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  const { reportRenderError } = useDevice();
  return <RenderErrorCatcher onError={reportRenderError}>{children}</RenderErrorCatcher>;
}
