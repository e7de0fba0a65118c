import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { corner, ground, ink, space } from '@/shared/theme';
import { WEATHER_ICONS } from '../weatherIcons';

/** A warning that the score does not include. Thunder is light on dark, so that it cannot be missed. */
export function CautionLine({ caution, text }) {
  const severe = caution === 'thunder';
  const color = severe ? ground.card : ink.full;
  return (
    <View style={[styles.line, severe && styles.severe]}>
      <Icon name={WEATHER_ICONS[caution]} size={18} color={color} />
      <AppText variant={severe ? 'smallStrong' : 'small'} color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  severe: { padding: space.sm, paddingRight: 12, borderRadius: corner.control, backgroundColor: ink.full },
  text: { flex: 1 },
});
