import { createContext, useContext, useLayoutEffect, useRef, useState } from 'react';
import { Modal, Platform } from 'react-native';
import { createModalQueue } from './modalQueue';

const QueueContext = createContext(null);

export function ModalQueueProvider({ children }) {
  const [queue] = useState(createModalQueue);
  return <QueueContext value={queue}>{children}</QueueContext>;
}

function IosModal({ visible, onDismiss, ...rest }) {
  const queue = useContext(QueueContext);
  const [isPresented, setPresented] = useState(false);
  const latestOnDismiss = useRef(onDismiss);
  const [modal] = useState(() => ({ setPresented, onGone: () => latestOnDismiss.current?.() }));

  useLayoutEffect(() => {
    latestOnDismiss.current = onDismiss;
  });
  useLayoutEffect(() => {
    if (!visible) return;
    queue.request(modal);
    return () => queue.withdraw(modal);
  }, [visible, queue, modal]);

  return (
    <Modal
      {...rest}
      visible={isPresented}
      onShow={() => queue.didShow(modal)}
      onDismiss={() => queue.didDismiss(modal)}
    />
  );
}

/** A `Modal` whose `visible` may change at any moment. Only iOS needs the queue. */
export const QueuedModal = Platform.OS === 'ios' ? IosModal : Modal;
