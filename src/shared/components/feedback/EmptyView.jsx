import { StyleSheet, View } from 'react-native';
import { amber, ink, space } from '@/shared/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Ring } from '../Ring';

/** An empty, blocked or error state. Its children are the actions. Put it in a scroll view. */
export function EmptyView({ icon, title, body, children }) {
  return (
    <View style={styles.message}>
      <Ring size={88} share={0.7}>
        <Icon name={icon} size={32} color={amber.deep} />
      </Ring>
      <AppText variant="statement" role="heading" aria-level={2} style={styles.text}>
        {title}
      </AppText>
      {body && (
        <AppText color={ink.soft} style={styles.text}>
          {body}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: space.lg,
    paddingHorizontal: space.sm,
  },
  text: { textAlign: 'center', maxWidth: '100%' },
});
