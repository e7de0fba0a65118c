import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform, View } from 'react-native';

/** A test sets `fadeMs` to give the fade a length, and reads in `events` what the system was asked and did. */
export const modalSystem = { fadeMs: 0, events: [] };

/** React Native's own mock never calls `onShow` or `onDismiss`. */
export default function FakeModal({ visible = true, onShow, onDismiss, children, ...rest }) {
  const wasVisible = useRef(false);
  const note = useEffectEvent((event) => modalSystem.events.push(`${event} ${rest['aria-label']}`));
  const endFade = useEffectEvent(() => {
    note(visible ? 'shown' : 'gone');
    if (visible) onShow?.();
    else if (Platform.OS === 'ios') onDismiss?.();
  });

  useEffect(() => {
    if (visible === wasVisible.current) return;
    wasVisible.current = visible;
    note(visible ? 'present' : 'dismiss');
    if (modalSystem.fadeMs === 0) return void endFade();
    const timer = setTimeout(() => endFade(), modalSystem.fadeMs);
    return () => clearTimeout(timer);
  }, [visible]);

  return visible ? <View {...rest}>{children}</View> : null;
}
