import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { listBlocks } from '@/domain/plan/sets';
import { LIMITS } from '@/domain/plan/validate';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { SectionHeading } from '@/shared/components/layout/SectionHeading';
import { amber, corner, ink, panels, space } from '@/shared/theme';
import { isGroup, isRepeating, listSets } from '../../../draft/parts';
import { BlockRow } from './BlockRow';
import { RoundsCard } from './RoundsCard';
import { SetCard } from './SetCard';

const INITIAL_SETS = 3;

/** Shows where a dragged block or set will land. Drawn at the edges only, so that it covers no text. */
function DropMarker({ dragging }) {
  const isDragging = useStore(dragging.held, ({ key }) => key !== null);
  return (
    isDragging && <Animated.View style={[styles.marker, { transform: [{ translateY: dragging.marker }] }]} />
  );
}

/** The warm-up, the sets and the cool-down, with a button wherever one can be added. */
export const BlockList = memo(function BlockList({ sets, actions }) {
  const { dragging } = actions;
  const { t } = useTranslation();
  const blocks = listBlocks(sets);
  const hasRoom = blocks.length < LIMITS.blocks;
  // Renders the first sets at once and defers the rest, so that a long plan opens quickly.
  const renderedSets = useDeferredValue(LIMITS.blocks, INITIAL_SETS);

  const renderAddButton = (kind) =>
    hasRoom && (
      <ActionButton
        look={kind === 'work' ? 'outlined' : 'quiet'}
        icon="plus"
        label={t(`plans:add.${kind}`)}
        style={kind === 'work' && styles.add}
        onPress={() => actions.edit({ kind })}
      />
    );

  function renderEndBlock(kind) {
    const block = blocks.find((each) => each.kind === kind);
    if (!block) return renderAddButton(kind);
    return (
      <View style={panels.card}>
        <BlockRow block={block} onEdit={actions.edit} />
      </View>
    );
  }

  const numbered = listSets(sets);
  function renderSet(set) {
    const Part = isGroup(set) ? RoundsCard : SetCard;
    const number = numbered.indexOf(set.sets?.[0] ?? set) + 1;
    return <Part key={set.key} set={set} number={number} hasRoom={hasRoom} actions={actions} />;
  }

  return (
    <View ref={dragging.refFor('list')} collapsable={false} style={styles.list}>
      <SectionHeading title={t('plans:editor.blocks')} />
      {renderEndBlock('warmup')}
      {sets.filter(isRepeating).slice(0, renderedSets).map(renderSet)}
      {renderAddButton('work') || (
        <AppText variant="small">{t('plans:problem.tooManyBlocks', { most: LIMITS.blocks })}</AppText>
      )}
      {renderEndBlock('cooldown')}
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
