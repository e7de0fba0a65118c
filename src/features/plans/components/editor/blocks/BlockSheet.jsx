import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { canRepeat } from '@/domain/plan/sets';
import { LIMITS } from '@/domain/plan/validate';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { BottomSheet } from '@/shared/components/sheets/BottomSheet';
import { TickRow } from '@/shared/components/controls/TickRow';
import { useFormat } from '@/shared/hooks/useFormat';
import { space } from '@/shared/theme';
import {
  addBlock,
  applyTargetToAllWork,
  listBlocks,
  duplicateBlock,
  removeBlock,
  replaceBlock,
} from '../../../draft/arranging';
import { createBlockDraft, draftsDiffer, readBlockDraft } from '../../../draft/drafts';
import { BlockFields } from './BlockFields';
import { DiscardChoice } from '../DiscardChoice';

/** Edits a block of the plan, or a new one, which has no key yet. Only a valid block is saved. */
export function BlockSheet({ visible, block: original, setKey, sets, onChange, onClose }) {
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

  function finish(change) {
    onChange(change);
    onClose();
  }

  function keep(andThen = (kept) => kept) {
    if (Object.keys(errors).length > 0) {
      Keyboard.dismiss();
      return setFailedSaves(failedSaves + 1);
    }
    finish((now) => {
      const kept = key ? replaceBlock(now, key, block) : addBlock(now, block, setKey);
      return andThen(canApplyToAll && appliesToAll ? applyTargetToAllWork(kept, block) : kept);
    });
  }

  if (isAsking) {
    return (
      <BottomSheet visible={visible} title={t('plans:discard.question')} onClose={() => setAsking(false)}>
        <DiscardChoice onKeep={() => setAsking(false)} onDiscard={onClose} />
      </BottomSheet>
    );
  }

  return (
    <BottomSheet
      visible={visible}
      title={t(`plans:kind.${draft.kind}`)}
      scrollRef={scroll}
      footer={<ActionButton label={t('common:done')} onPress={() => keep()} />}
      onClose={() => (draftsDiffer(opened, draft) ? setAsking(true) : onClose())}
    >
      <BlockFields
        draft={draft}
        errors={failedSaves > 0 ? errors : {}}
        firstErrorRef={firstError}
        isNew={!key}
        onChange={(patch) => setDraft((now) => ({ ...now, ...patch }))}
      />
      {canApplyToAll && (
        <TickRow label={t('plans:block.aimAll')} checked={appliesToAll} onChange={setAppliesToAll} />
      )}
      {key && (
        <View style={styles.actions}>
          {canRepeat(block) && blocks.length < LIMITS.blocks && (
            <ActionButton
              look="plain"
              icon="copy"
              label={t('plans:action.duplicate')}
              onPress={() => keep((kept) => duplicateBlock(kept, key))}
            />
          )}
          <ActionButton
            look="plain"
            icon="bin"
            label={t('plans:action.delete')}
            onPress={() => finish((now) => removeBlock(now, key))}
          />
        </View>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', columnGap: space.md },
});
