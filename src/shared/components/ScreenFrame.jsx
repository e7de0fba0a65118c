import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ground } from '../theme';

/** Paper that keeps clear of the status bar and, on a screen without the tab bar (`full`), the home bar. */
export function ScreenFrame({ full = false, ...rest }) {
  return <SafeAreaView edges={full ? ['top', 'bottom'] : ['top']} style={styles.frame} {...rest} />;
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: ground.paper },
});
