import { Component, type ErrorInfo, type ReactElement, type ReactNode } from 'react';
import { useDevice, type Device } from '../../lib/device';
import { CrashView } from './CrashView';

interface RenderErrorBoundaryProps {
  onError: Device['reportRenderError'];
  children: ReactNode;
}

interface RenderErrorBoundaryState {
  hasError: boolean;
}

/** React offers error boundaries only to class components. */
class RenderErrorBoundary extends Component<RenderErrorBoundaryProps, RenderErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): RenderErrorBoundaryState {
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
  return <RenderErrorBoundary onError={reportRenderError}>{children}</RenderErrorBoundary>;
}
