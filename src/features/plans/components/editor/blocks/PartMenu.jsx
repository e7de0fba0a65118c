import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/domain/plan/validate';
import { MenuSheet } from '@/shared/components/sheets/MenuSheet';
import {
  listBlocks,
  duplicateBlock,
  duplicateSet,
  isRepeating,
  moveTo,
  removeBlock,
  removeSet,
  findAdjacentSlots,
} from '../../../draft/arranging';

/** The menu of the block or set with `partKey`: move, add, duplicate and delete. */
export function PartMenu({ visible, partKey, sets, onChange, onEdit, onClose }) {
  const { t } = useTranslation();
  const blocks = listBlocks(sets);
  const block = blocks.find(({ key }) => key === partKey);
  const repeating = sets.filter(isRepeating);
  const set = repeating.find(({ key }) => key === partKey);
  const room = LIMITS.blocks - blocks.length;
  const { up, down } = findAdjacentSlots(sets, partKey);

  const item = (icon, label, change, ...args) => ({
    icon,
    label,
    onPress: () => onChange((now) => change(now, partKey, ...args)),
  });
  const title = set
    ? t('plans:set.title', { number: repeating.indexOf(set) + 1 })
    : block && t(`plans:kind.${block.kind}`);

  return (
    <MenuSheet
      visible={visible}
      title={title}
      onClose={onClose}
      items={[
        up && item('up', t('plans:action.moveUp'), moveTo, up),
        down && item('down', t('plans:action.moveDown'), moveTo, down),
        set &&
          room > 0 && {
            icon: 'plus',
            label: t('plans:set.add'),
            onPress: () =>
              onEdit({ kind: set.blocks.at(-1).kind === 'work' ? 'recovery' : 'work', setKey: partKey }),
          },
        room >= (set?.blocks.length ?? 1) &&
          item('copy', t('plans:action.duplicate'), set ? duplicateSet : duplicateBlock),
        item('bin', t('plans:action.delete'), set ? removeSet : removeBlock),
      ]}
    />
  );
}
