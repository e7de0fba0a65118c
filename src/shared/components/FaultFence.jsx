import { Component } from 'react';
import { t } from '@/locale/i18n';
import { ActionButton } from './ActionButton';
import { CentredMessage } from './CentredMessage';

function CannotShow({ onRetry }) {
  return (
    <CentredMessage glyph="warning" title={t('common:cannotShow')} body={t('common:unexpected')}>
      <ActionButton label={t('common:retry')} onPress={onRetry} />
    </CentredMessage>
  );
}

/** Keeps a fault in drawing its children from spoiling anything around them. A `fallback` is given `onRetry`. */
export class FaultFence extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  render() {
    const { children, fallback: Fallback = CannotShow } = this.props;
    return this.state.failed ? <Fallback onRetry={() => this.setState({ failed: false })} /> : children;
  }
}
