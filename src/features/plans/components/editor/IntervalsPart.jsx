import { memo, useCallback, useState } from 'react';
import { ErrorText } from '@/shared/components/feedback/ErrorText';
import { suggestBlock } from '../../draft/arranging';
import { BlockList } from './blocks/BlockList';
import { BlockSheet } from './blocks/BlockSheet';
import { Classics } from './Classics';
import { PartMenu } from './blocks/PartMenu';
import { ProfileCard } from './ProfileCard';

/** The profile and the blocks of an interval plan. `onChange` takes a function from sets to sets. */
export const IntervalsPart = memo(function IntervalsPart({
  sets,
  sport,
  error,
  dragging,
  onChange,
  onClassic,
}) {
  // What the sheet edits: a `block` of the plan, or the `kind` of a new one and the `setKey` that it will join.
  const [edited, setEdited] = useState(null);
  // Each opening is a new sheet with a draft of its own. The last one stays mounted, so that it can fade out.
  const edit = useCallback(
    (what) => setEdited((last) => ({ ...what, isOpen: true, opening: (last?.opening ?? 0) + 1 })),
    [],
  );
  const [menu, setMenu] = useState({ isOpen: false, key: null });

  return (
    <>
      <ErrorText text={error} />
      {sets.length > 0 && <ProfileCard sets={sets} sport={sport} />}
      <BlockList sets={sets} dragging={dragging} onChange={onChange} onEdit={edit} onMenu={setMenu} />
      {sets.length === 0 && <Classics onChoose={onClassic} />}
      <PartMenu
        visible={menu.isOpen}
        partKey={menu.key}
        sets={sets}
        onChange={onChange}
        onEdit={edit}
        onClose={() => setMenu({ ...menu, isOpen: false })}
      />
      {edited && (
        <BlockSheet
          key={edited.opening}
          visible={edited.isOpen}
          block={edited.block ?? suggestBlock(sets, edited.kind, sport)}
          setKey={edited.setKey}
          sets={sets}
          onChange={onChange}
          onClose={() => setEdited({ ...edited, isOpen: false })}
        />
      )}
    </>
  );
});
