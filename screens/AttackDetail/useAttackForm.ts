import { StackActions, useNavigation } from "@react-navigation/native";
import { useForm, useStore } from "@tanstack/react-form";
import equal from "fast-deep-equal";
import { useEffect, useState } from "react";
import { createStore, useStore as useZustand } from "zustand";

import { useLeaveGuard } from "@/components/dialogs/useLeaveGuard";
import { saveAttackOrAsk } from "@/components/diary/saveAttackOrAsk";
import {
  draftProblems,
  hasEdits,
  moveDoses,
  rebaseDraft,
  type AttackDraft,
  type DoseMoves,
} from "@/domain/attackDraft";
import { LENGTH_MISSING, type LengthAnswer } from "@/domain/attackLength";
import { endingNow, type AttackTimes } from "@/domain/attacks";
import { NO_PROBLEMS } from "@/domain/problems";
import { addAttack, updateAttack, type Ending } from "@/hooks/diary/attacks";
import { feelSaved } from "@/hooks/haptics";
import { useAction } from "@/hooks/useAction";
import { currentTime } from "@/store/clock";
import { changedFields, isEmpty } from "@/utils/fields";

export type AttackSource = {
  /** Null for a new attack. */
  id: string | null;
  initial: AttackDraft;
  /** The attack as the database has it now. Null if it is new, or has been deleted. */
  stored: AttackDraft | null;
  /** The first values were entered on another screen, and leaving would lose them. */
  isHandedOver?: boolean;
};

/** Kept in a store, as the form's values are, so that the two always change together. */
type Companion = {
  /** The stored version that the form last took in. Whatever differs from it was typed. */
  base: AttackDraft;
  length: LengthAnswer | null;
  moves: DoseMoves;
  /** What was last sent to be saved. A failure is about these values only. */
  tried?: AttackDraft;
  /** The form has done its job and is on its way out, where a second tap can still reach it. */
  isDone: boolean;
};

export type AttackEditor = ReturnType<typeof useAttackForm>;
export type AttackFormApi = AttackEditor["form"];

export const useAttackForm = (source: AttackSource, onEnded: () => void) => {
  const { id, initial, stored, isHandedOver = false } = source;
  const navigation = useNavigation();
  const action = useAction();
  const [companion] = useState(() =>
    createStore<Companion>(() => ({ base: initial, length: null, moves: {}, isDone: false })),
  );
  const base = useZustand(companion, (state) => state.base);
  const length = useZustand(companion, (state) => state.length);
  const moves = useZustand(companion, (state) => state.moves);

  const write = async (draft: AttackDraft, first?: Ending) => {
    if (id) await updateAttack(id, companion.getState().base, draft, first);
    else await addAttack(draft, first);
    feelSaved();
  };

  const form = useForm({
    defaultValues: initial,
    canSubmitWhenInvalid: true,
    validators: {
      onChange: ({ value }) => {
        const state = companion.getState();
        const problems = draftProblems(id ? state.base : null, value, currentTime());
        if (!id && value.endAt === null && state.length === null) problems.length = LENGTH_MISSING;
        return isEmpty(problems) ? undefined : problems;
      },
    },
    onSubmitMeta: { isEnding: false },
    onSubmit: async ({ value, meta }): Promise<void> => {
      if (companion.getState().isDone) return;
      companion.setState({ tried: value });
      if (meta.isEnding) {
        // The form takes the end only once it is stored.
        const ended = { ...value, endAt: endingNow(value.startAt, currentTime()) };
        await write(ended);
        companion.setState({ base: ended, moves: {} });
        form.setFieldValue("endAt", ended.endAt);
        return onEnded();
      }
      await saveAttackOrAsk({
        startAt: value.startAt,
        save: async (first) => {
          await write(value, first);
          companion.setState({ isDone: true });
          leave();
        },
        onOpenOther: (other) => navigation.dispatch(StackActions.push("Attack", { id: other })),
      });
    },
  });

  const isEdited = useStore(form.store, ({ values }) => hasEdits(base, values));
  const leave = useLeaveGuard(isEdited || isHandedOver);

  useEffect(() => {
    if (!stored || equal(stored, companion.getState().base)) return;
    const { values } = form.state;
    const changes = changedFields(values, rebaseDraft(companion.getState().base, values, stored));
    companion.setState({ base: stored });
    for (const [name, value] of Object.entries(changes)) {
      form.setFieldValue(name as keyof AttackDraft, value);
    }
  }, [stored, companion, form]);

  /** `answer` is the answer to "How long?" that these times come from, if any. */
  const setTimes = (times: AttackTimes, answer: LengthAnswer | null = null) => {
    const moved = moveDoses(form.state.values, times, companion.getState().moves, currentTime());
    companion.setState({ length: answer, moves: moved.moves });
    form.setFieldValue("startAt", times.startAt, { dontValidate: true });
    form.setFieldValue("doses", moved.doses, { dontValidate: true });
    form.setFieldValue("endAt", times.endAt);
  };

  const problems = useStore(form.store, ({ errorMap }) => errorMap.onChange) ?? NO_PROBLEMS;
  const refusedSaves = useStore(form.store, (state) =>
    state.errorMap.onChange ? state.submissionAttempts : 0,
  );
  const failure = useStore(form.store, ({ values }) =>
    values === companion.getState().tried ? action.problem : undefined,
  );

  return {
    form,
    base,
    length,
    moves,
    problems,
    refusedSaves,
    failure,
    setTimes,
    leave,
    save: () => action.run(() => form.handleSubmit({ isEnding: false })),
    /** Saves what was typed too, and stays, so that relief can be filled in. */
    end: () => action.run(() => form.handleSubmit({ isEnding: true })),
  };
};
