import { randomUUID } from 'expo-crypto';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { BottomSheet } from '@/shared/components/sheets/BottomSheet';
import { ScreenFrame } from '@/shared/components/layout/ScreenFrame';
import { ScrollingPage } from '@/shared/components/layout/ScrollingPage';
import { useFormat } from '@/shared/hooks/useFormat';
import { space } from '@/shared/theme';
import { usePlans } from '@/state/plans/plans';
import { EditorBar } from '../components/editor/EditorBar';
import { IntervalsPart } from '../components/editor/IntervalsPart';
import { KeepEditingChoice } from '../components/editor/KeepEditingChoice';
import { NameField } from '../components/editor/NameField';
import { SteadyPart } from '../components/editor/SteadyPart';
import { TypeAndSport } from '../components/editor/TypeAndSport';
import { BLANK_PLAN, draftsDiffer, createPlanDraft, readPlanDraft } from '../draft/drafts';
import { createKeyedSets } from '../draft/parts';
import { useDragging } from '../hooks/useDragging';
import { useDiscardPrompt } from '../hooks/useDiscardPrompt';

/** Its route names a saved `plan`, an `unsaved` one to start from, or neither. */
export function EditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const savePlan = usePlans((state) => state.save);
  const { plan: saved, unsaved } = route.params ?? {};
  const given = saved ?? unsaved;
  const [identity] = useState(() => ({ id: saved?.id ?? randomUUID(), revision: saved?.revision }));
  const [opened] = useState(() => createPlanDraft(given ?? BLANK_PLAN));
  const [draft, setDraft] = useState(opened);
  const [invalidType, setInvalidType] = useState(null);
  const [isSportChosen, setSportChosen] = useState(Boolean(given));
  const [asksToDropBlocks, setAsksToDropBlocks] = useState(false);
  const [error, setError] = useState(null);
  const page = useRef(null);

  const change = useCallback((patch) => {
    if (patch.sport) setSportChosen(true);
    setDraft((now) => ({ ...now, ...patch }));
  }, []);
  const changeSets = useCallback((how) => setDraft((now) => ({ ...now, sets: how(now.sets) })), []);
  const startFrom = useCallback(
    ({ sport, blocks }, name) =>
      setDraft((now) => ({
        ...now,
        sport,
        name: now.name.trim() ? now.name : name,
        sets: createKeyedSets(blocks),
      })),
    [],
  );
  const dragging = useDragging(draft.sets, changeSets, page);
  // Switching a new plan's type does not count as an unsaved change.
  const leaving = useDiscardPrompt(draftsDiffer(opened, given ? draft : { ...draft, type: opened.type }));

  const { plan, errors } = readPlanDraft(draft, format);
  // Until a save fails validation, only a name that is too long and too many steps show an error.
  const shown =
    invalidType === draft.type ? errors : { name: draft.name.trim() && errors.name, steps: errors.steps };

  /** Shows and announces the errors. Returns whether there were any. */
  function showErrors(fieldErrors) {
    Keyboard.dismiss();
    const texts = Object.values(fieldErrors);
    if (texts.length === 0) return false;
    setInvalidType(draft.type);
    page.current.scrollTo({ y: 0, animated: false });
    AccessibilityInfo.announceForAccessibility(texts.join(' '));
    return true;
  }

  function store() {
    setAsksToDropBlocks(false);
    savePlan({ ...plan, ...identity }).then(leaving.leave, setError);
  }

  function save() {
    setError(null);
    if (showErrors(errors)) return;
    if (draft.type !== 'interval' && draft.sets.length > 0) setAsksToDropBlocks(true);
    else store();
  }

  function preview() {
    const { name, ...fieldErrors } = errors;
    if (!showErrors(fieldErrors)) navigation.navigate('PlanPreview', { plan });
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <ScreenFrame full>
        <EditorBar error={error} onCancel={() => navigation.goBack()} onSave={save} />
        <ScrollingPage
          ref={page}
          testID="editor"
          scrollEventThrottle={16}
          contentContainerStyle={styles.page}
          onScroll={dragging.onScroll}
        >
          <NameField name={draft.name} error={shown.name} onChange={change} />
          <TypeAndSport type={draft.type} sport={draft.sport} onChange={change} />
          {draft.type === 'interval' ? (
            <IntervalsPart
              sets={draft.sets}
              sport={draft.sport}
              isSportChosen={isSportChosen}
              error={shown.blocks ?? shown.repeats ?? shown.rounds ?? shown.steps}
              dragging={dragging}
              onChange={changeSets}
              onClassic={startFrom}
            />
          ) : (
            <SteadyPart draft={draft} errors={shown} onChange={change} />
          )}
          <ActionButton
            look="plain"
            icon="watch"
            label={t('plans:preview.title')}
            style={styles.preview}
            onPress={preview}
          />
        </ScrollingPage>
      </ScreenFrame>
      <BottomSheet visible={leaving.isAsking} title={t('plans:discard.question')} onClose={leaving.stay}>
        <KeepEditingChoice onKeep={leaving.stay} onConfirm={leaving.leave} />
      </BottomSheet>
      <BottomSheet
        visible={asksToDropBlocks}
        title={t('plans:dropBlocks.question')}
        onClose={() => setAsksToDropBlocks(false)}
      >
        <AppText>{t('plans:dropBlocks.why')}</AppText>
        <KeepEditingChoice
          confirmLabel={t('plans:dropBlocks.confirm')}
          onKeep={() => setAsksToDropBlocks(false)}
          onConfirm={store}
        />
      </BottomSheet>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { paddingTop: 0 },
  preview: { marginTop: space.sm },
});
