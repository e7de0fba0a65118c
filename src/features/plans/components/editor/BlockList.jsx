import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { LIMITS } from '@/domain/plan/validate';
import { ActionButton } from '@/shared/components/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { SectionHeading } from '@/shared/components/SectionHeading';
import { amber, corner, ink, panels, space } from '@/shared/theme';
import { countBlocks, isRepeating } from '../../draft/arranging';
import { BlockRow } from './BlockRow';
import { SetCard } from './SetCard';

const SETS_IN_SIGHT = 3;

/** Marks at both edges, where they cross no text, the place where a dragged block or set will land. */
function DropMarker({ dragging }) {
  const isDragging = useStore(dragging.held, ({ key }) => key !== null);
  return (
    isDragging && <Animated.View style={[styles.marker, { transform: [{ translateY: dragging.marker }] }]} />
  );
}

/** The warm-up, the sets and the cool-down, with a button wherever one can be added. */
export const BlockList = memo(function BlockList({ sets, dragging, onChange, onEdit, onMenu }) {
  const { t } = useTranslation();
  const blocks = countBlocks(sets);
  const hasRoom = blocks.length < LIMITS.blocks;
  // A long plan opens at once, and the rest of it is drawn in the background.
  const mostDrawn = useDeferredValue(LIMITS.blocks, SETS_IN_SIGHT);

  const addButton = (kind) =>
    hasRoom && (
      <ActionButton
        look={kind === 'work' ? 'outlined' : 'quiet'}
        icon="plus"
        label={t(`plans:add.${kind}`)}
        style={kind === 'work' && styles.add}
        onPress={() => onEdit({ kind })}
      />
    );

  function endOfPlan(kind) {
    const block = blocks.find((each) => each.kind === kind);
    if (!block) return addButton(kind);
    return (
      <View style={panels.card}>
        <BlockRow block={block} onEdit={onEdit} />
      </View>
    );
  }

  return (
    <View ref={dragging.refFor('list')} collapsable={false} style={styles.list}>
      <SectionHeading title={t('plans:editor.blocks')} />
      {endOfPlan('warmup')}
      {sets
        .filter(isRepeating)
        .slice(0, mostDrawn)
        .map((set, index) => (
          <SetCard
            key={set.key}
            set={set}
            number={index + 1}
            hasRoom={hasRoom}
            dragging={dragging}
            onChange={onChange}
            onEdit={onEdit}
            onMenu={onMenu}
          />
        ))}
      {addButton('work') || (
        <AppText variant="small">{t('plans:problem.tooManyBlocks', { most: LIMITS.blocks })}</AppText>
      )}
      {endOfPlan('cooldown')}
      <DropMarker dragging={dragging} />
    </View>
  );
});

const styles = StyleSheet.create({
  list: { gap: space.sm },
  add: {
    minHeight: 52,
    borderRadius: corner.card,
    borderStyle: 'dashed',
    borderColor: ink.soft,
    backgroundColor: 'transparent',
  },
  marker: {
    position: 'absolute',
    zIndex: 2,
    top: -2,
    left: -space.sm,
    right: -space.sm,
    height: 5,
    borderLeftWidth: 20,
    borderRightWidth: 20,
    borderColor: amber.deep,
  },
});
