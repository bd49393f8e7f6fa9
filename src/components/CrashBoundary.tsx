import {Component, type ReactNode} from 'react';
import {Translation} from 'react-i18next';
import type {CrashReporter} from '../services/CrashReporter';
import {EmptyState} from './page/EmptyState';

interface Props {
  crashes: CrashReporter;
  children: ReactNode;
}

/** Uncaught, a screen's error would end the process, and the key with it. */
export class CrashBoundary extends Component<Props, {crashed: boolean}> {
  override state = {crashed: false};

  static getDerivedStateFromError() {
    return {crashed: true};
  }

  override componentDidCatch(error: unknown) {
    this.props.crashes.capture(error);
  }

  override render() {
    if (!this.state.crashed) {
      return this.props.children;
    }
    const onPress = () => this.setState({crashed: false});
    return (
      <Translation>
        {t => (
          <EmptyState
            icon="alert-outline"
            tone="caution"
            title={t('common.crashTitle')}
            body={t('common.crashBody')}
            action={{label: t('common.retry'), onPress}}
          />
        )}
      </Translation>
    );
  }
}
