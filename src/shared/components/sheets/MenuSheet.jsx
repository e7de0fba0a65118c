import { useRef } from 'react';
import { Platform } from 'react-native';
import { amber } from '@/shared/theme';
import { AppText } from '../AppText';
import { BottomSheet } from './BottomSheet';
import { Icon } from '../Icon';
import { ListRow } from '../layout/ListRow';
import { RowGroup } from '../layout/RowGroup';

/** @param {{items: ({icon: string, label: string, onPress: () => void} | false)[]}} props */
export function MenuSheet({ visible, title, items, onClose }) {
  const chosen = useRef(null);

  function choose(item) {
    onClose();
    // iOS cannot present a picker or the share sheet while this sheet is still fading out.
    if (Platform.OS === 'ios') chosen.current = item;
    else item.onPress();
  }

  function runChosen() {
    chosen.current?.onPress();
    chosen.current = null;
  }

  return (
    <BottomSheet visible={visible} title={title} onClose={onClose} onDismiss={runChosen}>
      <RowGroup role="menu">
        {items.filter(Boolean).map((item) => (
          <ListRow
            key={item.label}
            role="menuitem"
            left={<Icon name={item.icon} color={amber.deep} />}
            onPress={() => choose(item)}
          >
            <AppText>{item.label}</AppText>
          </ListRow>
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
