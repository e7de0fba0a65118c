import { Component } from 'react';
import { t } from '@/locale/i18n';
import { ActionButton } from '../controls/ActionButton';
import { EmptyView } from './EmptyView';

function DefaultFallback({ onRetry }) {
  return (
    <EmptyView icon="warning" title={t('common:cannotShow')} body={t('common:unexpected')}>
      <ActionButton label={t('common:retry')} onPress={onRetry} />
    </EmptyView>
  );
}

/** Catches render errors in its children. The `fallback` component receives `onRetry`. */
export class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  render() {
    const { children, fallback: Fallback = DefaultFallback } = this.props;
    return this.state.failed ? <Fallback onRetry={() => this.setState({ failed: false })} /> : children;
  }
}
