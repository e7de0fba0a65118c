import { StyleSheet, View } from 'react-native';
import { panels, space } from '@/shared/theme';

export function Card({ highlight = false, style, ...rest }) {
  return <View style={[highlight ? styles.highlight : styles.card, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: { ...panels.card, padding: space.md },
  highlight: { ...panels.highlight, padding: space.md, gap: space.xs },
});
