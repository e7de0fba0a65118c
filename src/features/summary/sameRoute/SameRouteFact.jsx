import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { Tappable } from '@/shared/components/controls/Tappable';
import { Icon } from '@/shared/components/Icon';
import { useFormat } from '@/shared/hooks/useFormat';
import { amber } from '@/shared/theme';
import { SameRouteSheet } from './SameRouteSheet';
import { wordSameRoute } from './sameRouteText';

/**
 * The story's line about this route. It opens the other workouts on it. `style` is that of the card's rows.
 * @param {{history: import('@/domain/log/sameRoute').RouteHistory}} props From `useSameRoute`
 */
export function SameRouteFact({ entry, history, style }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Tappable
        testID="same-route"
        aria-label={wordSameRoute(history, 'spoken', format, t)}
        style={style}
        onPress={() => setOpen(true)}
      >
        <AppText style={styles.text}>{wordSameRoute(history, 'text', format, t)}</AppText>
        <Icon name="right" size={16} color={amber.deep} />
      </Tappable>
      <SameRouteSheet visible={isOpen} entry={entry} history={history} onClose={() => setOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
