import { Component } from 'react';
import { t } from '@/locale/i18n';
import { ActionButton } from './ActionButton';
import { EmptyView } from './EmptyView';

function CannotShow({ onRetry }) {
  return (
    <EmptyView icon="warning" title={t('common:cannotShow')} body={t('common:unexpected')}>
      <ActionButton label={t('common:retry')} onPress={onRetry} />
    </EmptyView>
  );
}

/** Keeps a fault in drawing its children from spoiling anything around them. A `fallback` is given `onRetry`. */
export class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  render() {
    const { children, fallback: Fallback = CannotShow } = this.props;
    return this.state.failed ? <Fallback onRetry={() => this.setState({ failed: false })} /> : children;
  }
}
