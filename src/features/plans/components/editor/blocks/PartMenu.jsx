import { useTranslation } from 'react-i18next';
import { listBlocks } from '@/domain/plan/sets';
import { LIMITS } from '@/domain/plan/validate';
import { MenuSheet } from '@/shared/components/sheets/MenuSheet';
import { duplicatePart, joinNeighbour, leaveParent, removeRounds } from '../../../draft/arranging';
import { findAdjacentSlots, moveTo } from '../../../draft/moving';
import { findPart, isBlock, isGroup, isLoneBlock, listSets } from '../../../draft/parts';
import { usePlanWords } from '../../../hooks/usePlanWords';

function namePart(part, sets, words, t) {
  if (isGroup(part)) return t('plans:rounds.heading');
  if (isBlock(part) || isLoneBlock(part)) return words.title(part.blocks?.[0] ?? part);
  return t('plans:repeats.title', { number: listSets(sets).indexOf(part) + 1 });
}

function listItems({ part, parent, siblings }, sets, actions, t) {
  const { key } = part;
  const room = LIMITS.blocks - listBlocks(sets).length;
  const { up, down } = findAdjacentSlots(sets, key);
  const item = (icon, label, change, ...args) => ({
    icon,
    label,
    onPress: () => actions.change((now) => change(now, key, ...args)),
  });

  function joinItem(side, neighbour) {
    if (!neighbour || isBlock(part) || isGroup(part)) return false;
    if (isGroup(neighbour)) return item('list', t(`plans:joinRounds.${side}`), joinNeighbour, neighbour.key);
    return isLoneBlock(part) && item('list', t(`plans:joinSet.${side}`), joinNeighbour, neighbour.key);
  }

  function addItem() {
    const [label, added] = isGroup(part)
      ? [t('plans:rounds.add'), { kind: 'work', isOwnSet: true }]
      : [t('plans:repeats.add'), { kind: part.blocks.at(-1).kind === 'work' ? 'recovery' : 'work' }];
    return { icon: 'plus', label, onPress: () => actions.edit({ ...added, parentKey: key }) };
  }

  const index = siblings.indexOf(part);
  const leaveLabel = isBlock(part) ? t('plans:action.leaveSet') : t('plans:action.leaveRounds');
  return [
    up && item('up', t('plans:action.moveUp'), moveTo, up),
    down && item('down', t('plans:action.moveDown'), moveTo, down),
    joinItem('above', siblings[index - 1]),
    joinItem('below', siblings[index + 1]),
    parent && item('left', leaveLabel, leaveParent),
    !isBlock(part) && room > 0 && addItem(),
    isGroup(part) && item('minus', t('plans:action.removeRounds'), removeRounds),
    room >= (isBlock(part) ? 1 : listBlocks([part]).length) &&
      item('copy', t('plans:action.duplicate'), duplicatePart),
  ];
}

/** The menu of the block, set or group with `partKey`. Joining and leaving are items of their own, apart from moving. */
export function PartMenu({ visible, partKey, sets, actions, onRemove, onClose }) {
  const { t } = useTranslation();
  const words = usePlanWords();
  const place = findPart(sets, partKey);
  const name = place && namePart(place.part, sets, words, t);
  const remove = { icon: 'bin', label: t('plans:action.delete'), onPress: () => onRemove(partKey, name) };
  return (
    <MenuSheet
      visible={visible}
      title={name}
      items={place ? [...listItems(place, sets, actions, t), remove] : []}
      onClose={onClose}
    />
  );
}
