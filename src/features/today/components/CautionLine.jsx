import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { corner, ground, ink, space } from '@/shared/theme';
import { WEATHER_ICONS } from '../weatherIcons';

/** What the score leaves out. Thunder is the one thing in the app that is set in reverse, so it cannot be missed. */
export function CautionLine({ caution, text }) {
  const grave = caution === 'thunder';
  const color = grave ? ground.card : ink.full;
  return (
    <View style={[styles.line, grave && styles.grave]}>
      <Icon name={WEATHER_ICONS[caution]} size={18} color={color} />
      <AppText variant={grave ? 'smallStrong' : 'small'} color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grave: { padding: space.sm, paddingRight: 12, borderRadius: corner.control, backgroundColor: ink.full },
  text: { flex: 1 },
});
