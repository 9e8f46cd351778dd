import { hide as hideSplash } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { t } from '../../i18n/t';
import { reportFailure } from '../../services/diagnostics/reportFailure';
import CenteredPage from '../layout/CenteredPage';
import ErrorState from '../status/ErrorState';

/** The outermost component. Retry mounts the app afresh; the stores keep what they hold. */
export default class CrashBoundary extends Component<{ children: ReactNode }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown) {
    reportFailure('draw the screen', error);
    hideSplash();
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <CenteredPage>
        <ErrorState
          message={t('common.crashed')}
          onRetry={() => this.setState({ crashed: false })}
        />
      </CenteredPage>
    );
  }
}
