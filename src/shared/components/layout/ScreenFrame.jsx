import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ground } from '@/shared/theme';

/** A screen's background and safe area. `full` is for screens without the tab bar, which need the bottom inset too. */
export function ScreenFrame({ full = false, ...rest }) {
  return <SafeAreaView edges={full ? ['top', 'bottom'] : ['top']} style={styles.frame} {...rest} />;
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: ground.paper },
});
