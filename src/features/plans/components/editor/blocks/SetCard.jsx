import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { amber, ground, panels, space } from '@/shared/theme';
import { repeatInRounds, setCount } from '../../../draft/arranging';
import { isLoneBlock, showsCount } from '../../../draft/parts';
import { usePlanWords } from '../../../hooks/usePlanWords';
import { BlockRow } from './BlockRow';
import { CountHeader } from './CountHeader';
import { Draggable, Grip } from './Draggable';

/** `gripKey` is what its grip moves: the block, or the set of a lone block. */
const SetBlock = memo(function SetBlock({ block, gripKey, number, actions }) {
  const { t } = useTranslation();
  const label = t('plans:block.grip', { kind: usePlanWords().title(block), number });
  return (
    <Draggable dragging={actions.dragging} part={block}>
      <BlockRow block={block} onEdit={actions.edit}>
        <Grip actions={actions} partKey={gripKey} label={label} />
      </BlockRow>
    </Draggable>
  );
});

/** The likely next steps for a set. Its menu has the rest. */
function SetShortcuts({ set, isInRounds, hasRoom, actions }) {
  const { t } = useTranslation();
  const { key, blocks } = set;
  const has = (kind) => blocks.some((block) => block.kind === kind);
  const shortcuts = [
    hasRoom &&
      !has('recovery') && {
        icon: 'plus',
        label: t('plans:add.recovery'),
        onPress: () => actions.edit({ kind: 'recovery', parentKey: key }),
      },
    has('work') &&
      !showsCount(set) && {
        icon: 'refresh',
        label: t('plans:action.repeat'),
        onPress: () => actions.change((sets) => setCount(sets, key, 2)),
      },
    showsCount(set) &&
      !isInRounds && {
        icon: 'refresh',
        label: t('plans:action.repeatInRounds'),
        onPress: () => actions.change((sets) => repeatInRounds(sets, key)),
      },
  ];
  return (
    <View style={styles.shortcuts}>
      {shortcuts.filter(Boolean).map((shortcut) => (
        <ActionButton key={shortcut.label} look="quiet" {...shortcut} />
      ))}
    </View>
  );
}

/** Blocks that repeat together. A set that is done once has no header. */
export const SetCard = memo(function SetCard({ set, number, isInRounds, hasRoom, actions }) {
  const { t } = useTranslation();
  const isLone = isLoneBlock(set);
  const hasCount = showsCount(set);
  return (
    <Draggable
      testID="set"
      dragging={actions.dragging}
      part={set}
      style={[panels.card, isInRounds ? styles.inRounds : hasCount && styles.repeating]}
    >
      {hasCount && <CountHeader part={set} number={number} actions={actions} />}
      {set.blocks.map((block) => (
        <SetBlock
          key={block.key}
          block={block}
          gripKey={isLone ? set.key : block.key}
          number={number}
          actions={actions}
        />
      ))}
      <View style={styles.footer}>
        <SetShortcuts set={set} isInRounds={isInRounds} hasRoom={hasRoom} actions={actions} />
        {!hasCount && !isLone && (
          <Grip actions={actions} partKey={set.key} label={t('plans:repeats.grip', { number })} />
        )}
      </View>
    </Draggable>
  );
});

const styles = StyleSheet.create({
  repeating: { borderColor: amber.line },
  inRounds: { marginHorizontal: space.xs, borderRadius: space.md, backgroundColor: ground.paper },
  footer: { flexDirection: 'row', alignItems: 'center' },
  shortcuts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.lg,
    paddingHorizontal: space.md,
  },
});
