import { memo, useCallback, useMemo, useState } from 'react';
import { ErrorText } from '@/shared/components/feedback/ErrorText';
import { suggestBlock } from '../../draft/arranging';
import { useUndoableRemoval } from '../../hooks/useUndoableRemoval';
import { BlockList } from './blocks/BlockList';
import { PartMenu } from './blocks/PartMenu';
import { Classics } from './Classics';
import { ProfileCard } from './ProfileCard';
import { BlockSheet } from './sheet/BlockSheet';

/**
 * @typedef {object} BlockActions What the cards and rows can ask for. It never changes, so that they need not re-render.
 * @property {ReturnType<typeof import('../../hooks/useDragging').useDragging>} dragging
 * @property {(how: (sets: object[]) => object[]) => void} change
 * @property {(what: {block: object} | {kind: string, parentKey?: number, isOwnSet?: boolean}) => void} edit Opens the
 *   sheet on a block, or on a new one and what it will join
 * @property {(key: number) => void} openMenu
 */

/** The profile and the blocks of an interval plan. `onChange` takes a function from sets to sets. */
export const IntervalsPart = memo(function IntervalsPart({
  sets,
  sport,
  isSportChosen,
  error,
  dragging,
  onChange,
  onClassic,
}) {
  const [edited, setEdited] = useState(null);
  // Each opening is a new sheet with a draft of its own. The last one stays mounted, so that it can fade out.
  const edit = useCallback(
    (what) => setEdited((last) => ({ ...what, isOpen: true, opening: (last?.opening ?? 0) + 1 })),
    [],
  );
  const [menu, setMenu] = useState({ isOpen: false, key: null });
  const remove = useUndoableRemoval(sets, onChange);
  const actions = useMemo(
    () => ({ dragging, change: onChange, edit, openMenu: (key) => setMenu({ isOpen: true, key }) }),
    [dragging, onChange, edit],
  );

  return (
    <>
      <ErrorText text={error} />
      {sets.length > 0 && <ProfileCard sets={sets} sport={sport} />}
      <BlockList sets={sets} actions={actions} />
      {sets.length === 0 && <Classics sport={isSportChosen ? sport : null} onChoose={onClassic} />}
      <PartMenu
        visible={menu.isOpen}
        partKey={menu.key}
        sets={sets}
        actions={actions}
        onRemove={remove}
        onClose={() => setMenu({ ...menu, isOpen: false })}
      />
      {edited && (
        <BlockSheet
          key={edited.opening}
          visible={edited.isOpen}
          block={edited.block ?? suggestBlock(sets, edited.kind, sport)}
          parentKey={edited.parentKey}
          isOwnSet={edited.isOwnSet}
          sets={sets}
          onChange={onChange}
          onRemove={remove}
          onClose={() => setEdited({ ...edited, isOpen: false })}
        />
      )}
    </>
  );
});
