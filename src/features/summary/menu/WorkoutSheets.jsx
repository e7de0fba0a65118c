import { ShareSheet } from '../share/ShareSheet';
import { RemoveSheet } from './RemoveSheet';
import { SportSheet } from './SportSheet';
import { TitleNoteSheet } from './TitleNoteSheet';
import { WorkoutMenu } from './WorkoutMenu';

/**
 * A workout's menu and the sheets that it leads to, of which `sheet` names the one that is open.
 * @param {{sheet: 'menu' | 'text' | 'share' | 'sport' | 'remove' | null}} props
 */
export function WorkoutSheets({ entry, sheet, onOpen, onClose }) {
  const bind = (name) => ({ entry, visible: sheet === name, onClose });
  return (
    <>
      <WorkoutMenu {...bind('menu')} onOpen={(next) => onOpen(next, entry.id)} />
      <TitleNoteSheet {...bind('text')} />
      <ShareSheet {...bind('share')} />
      <SportSheet {...bind('sport')} />
      <RemoveSheet {...bind('remove')} />
    </>
  );
}
