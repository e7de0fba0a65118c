import { useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { amber, ground, panels, space } from '../theme';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

/** @param {{items: ({icon: string, label: string, onPress: () => void} | false)[]}} props */
export function MenuSheet({ visible, title, items, onClose }) {
  const chosen = useRef(null);

  function choose(item) {
    onClose();
    // iOS cannot present a picker or the share sheet while this sheet is still leaving.
    if (Platform.OS === 'ios') chosen.current = item;
    else item.onPress();
  }

  function runChosen() {
    chosen.current?.onPress();
    chosen.current = null;
  }

  return (
    <BottomSheet visible={visible} title={title} onClose={onClose} onDismiss={runChosen}>
      <View role="menu" style={panels.card}>
        {items.filter(Boolean).map((item, index) => (
          <Tappable
            key={item.label}
            role="menuitem"
            style={[styles.item, index > 0 && styles.divided]}
            onPress={() => choose(item)}
          >
            <Icon name={item.icon} color={amber.deep} />
            <AppText style={styles.label}>{item.label}</AppText>
          </Tappable>
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 14,
    marginHorizontal: space.md,
  },
  divided: { borderTopWidth: 1, borderColor: ground.rule },
  label: { flex: 1 },
});
