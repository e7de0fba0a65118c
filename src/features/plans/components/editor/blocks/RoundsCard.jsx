import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { amber, panels, space } from '@/shared/theme';
import { BlockRow } from './BlockRow';
import { CountHeader } from './CountHeader';
import { Draggable } from './Draggable';
import { SetCard } from './SetCard';

/** Sets that repeat together, and the recovery between their rounds. `number` is that of the first set. */
export const RoundsCard = memo(function RoundsCard({ set: group, number, hasRoom, actions }) {
  const { t } = useTranslation();
  const [between] = group.blocks;
  return (
    <Draggable testID="group" dragging={actions.dragging} part={group} style={[panels.card, styles.card]}>
      <CountHeader part={group} number={number} actions={actions} />
      <View style={styles.sets}>
        {group.sets.map((set, index) => (
          <SetCard
            key={set.key}
            isInRounds
            set={set}
            number={number + index}
            hasRoom={hasRoom}
            actions={actions}
          />
        ))}
      </View>
      {between && (
        <BlockRow block={between} title={between.label ?? t('plans:rounds.between')} onEdit={actions.edit} />
      )}
      {!between && hasRoom && (
        <ActionButton
          look="quiet"
          icon="plus"
          label={t('plans:add.between')}
          style={styles.add}
          onPress={() => actions.edit({ kind: 'recovery', parentKey: group.key })}
        />
      )}
    </Draggable>
  );
});

const styles = StyleSheet.create({
  card: { borderColor: amber.line, paddingBottom: space.xs },
  sets: { gap: space.xs },
  add: { alignSelf: 'flex-start', flexShrink: 1, maxWidth: '94%', marginHorizontal: space.sm },
});
