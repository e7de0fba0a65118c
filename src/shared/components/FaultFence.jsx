import { Component } from 'react';
import { t } from '@/locale/i18n';
import { ActionButton } from './ActionButton';
import { CentredMessage } from './CentredMessage';

/** Keeps a fault in drawing its children from spoiling anything around them. */
export class FaultFence extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  render() {
    if (!this.state.failed) return this.props.children;
    return (
      <CentredMessage glyph="warning" title={t('common:cannotShow')} body={t('common:unexpected')}>
        <ActionButton label={t('common:retry')} onPress={() => this.setState({ failed: false })} />
      </CentredMessage>
    );
  }
}
