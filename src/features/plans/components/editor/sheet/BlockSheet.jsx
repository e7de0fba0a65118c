import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { canRepeat, listBlocks } from '@/domain/plan/sets';
import { LIMITS } from '@/domain/plan/validate';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { BottomSheet } from '@/shared/components/sheets/BottomSheet';
import { TickRow } from '@/shared/components/controls/TickRow';
import { useFormat } from '@/shared/hooks/useFormat';
import { space } from '@/shared/theme';
import {
  addBlock,
  addBlockToRounds,
  applyTargetToAllWork,
  duplicatePart,
  replaceBlock,
} from '../../../draft/arranging';
import { createBlockDraft, draftsDiffer, readBlockDraft } from '../../../draft/drafts';
import { findPart, isGroup, isLoneBlock } from '../../../draft/parts';
import { usePlanWords } from '../../../hooks/usePlanWords';
import { KeepEditingChoice } from '../KeepEditingChoice';
import { BlockFields } from './BlockFields';

/**
 * Edits a block of the plan, or a new one, which has no key yet. Only a valid block is saved.
 * A new one joins the set or group with `parentKey`; with `isOwnSet`, as a set within that group's rounds.
 */
export function BlockSheet({
  visible,
  block: original,
  parentKey,
  isOwnSet,
  sets,
  onChange,
  onRemove,
  onClose,
}) {
  const words = usePlanWords();
  const { t } = useTranslation();
  const format = useFormat();
  const [opened] = useState(() => createBlockDraft(original));
  const [draft, setDraft] = useState(opened);
  const [appliesToAll, setAppliesToAll] = useState(false);
  const [failedSaves, setFailedSaves] = useState(0);
  const [isAsking, setAsking] = useState(false);
  const scroll = useRef(null);
  const firstError = useRef(null);

  useEffect(() => {
    firstError.current?.measureLayout(scroll.current.getInnerViewRef(), (x, y) =>
      scroll.current?.scrollTo({ y, animated: false }),
    );
  }, [failedSaves]);

  const { key } = original;
  const { block, errors } = readBlockDraft(draft, format);
  const blocks = listBlocks(sets);
  const canApplyToAll =
    block.kind === 'work' && blocks.some((other) => other.kind === 'work' && other.key !== key);

  const parent = key ? findPart(sets, key)?.parent : !isOwnSet && findPart(sets, parentKey)?.part;
  const isBetweenRounds = Boolean(parent && isGroup(parent));
  const isMovable = canRepeat(block) && !isBetweenRounds;

  function remove() {
    onRemove(key, words.title(original));
    onClose();
  }

  function keep(andThen = (kept) => kept) {
    if (Object.keys(errors).length > 0) {
      Keyboard.dismiss();
      return setFailedSaves(failedSaves + 1);
    }
    const add = isOwnSet ? addBlockToRounds : addBlock;
    onChange((now) => {
      const kept = key ? replaceBlock(now, key, block) : add(now, block, parentKey);
      return andThen(canApplyToAll && appliesToAll ? applyTargetToAllWork(kept, block) : kept);
    });
    onClose();
  }

  if (isAsking) {
    return (
      <BottomSheet
        visible={visible}
        step="discard"
        title={t('plans:discard.question')}
        onClose={() => setAsking(false)}
      >
        <KeepEditingChoice onKeep={() => setAsking(false)} onConfirm={onClose} />
      </BottomSheet>
    );
  }

  return (
    <BottomSheet
      visible={visible}
      title={isBetweenRounds ? t('plans:rounds.between') : t(`plans:kind.${draft.kind}`)}
      scrollRef={scroll}
      footer={<ActionButton label={t('common:done')} onPress={() => keep()} />}
      onClose={() => (draftsDiffer(opened, draft) ? setAsking(true) : onClose())}
    >
      <BlockFields
        draft={draft}
        errors={failedSaves > 0 ? errors : {}}
        firstErrorRef={firstError}
        isNew={!key}
        canChangeKind={isMovable}
        canBeLeftOut={isMovable && Boolean(parent) && parent.blocks[0].key !== key}
        onChange={(patch) => setDraft((now) => ({ ...now, ...patch }))}
      />
      {canApplyToAll && (
        <TickRow label={t('plans:block.aimAll')} checked={appliesToAll} onChange={setAppliesToAll} />
      )}
      {key && (
        <View style={styles.actions}>
          {isMovable && blocks.length < LIMITS.blocks && (
            <ActionButton
              look="plain"
              icon="copy"
              label={t('plans:action.duplicate')}
              onPress={() => keep((kept) => duplicatePart(kept, isLoneBlock(parent) ? parent.key : key))}
            />
          )}
          <ActionButton look="plain" icon="bin" label={t('plans:action.delete')} onPress={remove} />
        </View>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', columnGap: space.md },
});
