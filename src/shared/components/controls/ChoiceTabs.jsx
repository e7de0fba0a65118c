import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { corner, ground, ink, space, TOUCH_TARGET } from '@/shared/theme';
import { hapticTick } from '@/shared/touchFeedback';
import { AppText } from '../AppText';

/**
 * A segmented control on Paper's ripple, which wraps when its labels need more room. Paper's SegmentedButtons
 * cuts them short at 320 px and 200% text, and does not tell a browser which segment is selected.
 * @param {{label: string, choices: {value: string, label: string}[]}} props
 */
export function ChoiceTabs({ label, choices, value, onChange, style }) {
  return (
    <View role="tablist" aria-label={label} style={[styles.track, style]}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <TouchableRipple
            borderless
            key={choice.value}
            role="tab"
            aria-selected={chosen}
            style={[styles.choice, chosen && styles.chosen]}
            onPress={() => {
              hapticTick();
              onChange(choice.value);
            }}
          >
            <AppText variant="smallStrong" color={chosen ? ink.full : ink.soft} style={styles.label}>
              {choice.label}
            </AppText>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: corner.control + 2,
    backgroundColor: ground.sunken,
  },
  choice: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: corner.control + 2,
    borderWidth: 3,
    borderColor: ground.sunken,
  },
  chosen: { backgroundColor: ground.card },
  label: { textAlign: 'center' },
});
