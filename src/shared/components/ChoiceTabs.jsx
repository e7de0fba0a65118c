import { StyleSheet, View } from 'react-native';
import { corner, ground, ink, space } from '../theme';
import { hapticTick } from '../touchFeedback';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

/**
 * One of a few choices, side by side; they wrap when the words need more room.
 * @param {{label: string, choices: {value: string, label: string}[]}} props
 */
export function ChoiceTabs({ label, choices, value, onChange, style }) {
  return (
    <View role="tablist" aria-label={label} style={[styles.track, style]}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Tappable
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
          </Tappable>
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
