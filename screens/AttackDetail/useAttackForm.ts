import { StackActions, useNavigation } from "@react-navigation/native";
import { useForm, useStore } from "@tanstack/react-form";
import { useEffect, useState } from "react";
import { createStore, useStore as useZustand } from "zustand";

import { useLeaveGuard } from "@/components/dialogs/useLeaveGuard";
import { addAttackOrAsk } from "@/components/diary/addAttackOrAsk";
import { draftProblems, hasEdits, rebaseDraft, type AttackDraft } from "@/domain/attackDraft";
import { endingNow } from "@/domain/attacks";
import type { Problems } from "@/domain/problems";
import { updateAttack } from "@/hooks/diary/attacks";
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
};

export type AttackFormApi = ReturnType<typeof useAttackForm>["form"];

const NO_PROBLEMS: Problems = {};

export const useAttackForm = ({ id, initial, stored }: AttackSource) => {
  const navigation = useNavigation();
  const action = useAction();
  // The stored version that the form last took in. Whatever differs from it was typed.
  // It sits in a store, as the form's values do, so that the two always change together.
  const [baseStore] = useState(() => createStore(() => initial));
  const base = useZustand(baseStore);

  const form = useForm({
    defaultValues: initial,
    canSubmitWhenInvalid: true,
    validators: {
      onChange: ({ value }) => {
        const problems = draftProblems(id ? baseStore.getState() : null, value, currentTime());
        return isEmpty(problems) ? undefined : problems;
      },
    },
    onSubmitMeta: { thenLeave: true },
    onSubmit: async ({ value, meta }): Promise<void> => {
      const onSaved = () => {
        feelSaved();
        if (meta.thenLeave) leave();
        else baseStore.setState(value);
      };
      if (id) return updateAttack(id, baseStore.getState(), value).then(onSaved);
      const onOpenOther = (other: string) =>
        navigation.dispatch(StackActions.push("Attack", { id: other }));
      return addAttackOrAsk(value, { onSaved, onOpenOther });
    },
  });

  const leave = useLeaveGuard(useStore(form.store, ({ values }) => hasEdits(base, values)));

  useEffect(() => {
    if (!stored) return;
    const { values } = form.state;
    const changes = changedFields(values, rebaseDraft(baseStore.getState(), values, stored));
    baseStore.setState(stored);
    for (const [name, value] of Object.entries(changes)) {
      form.setFieldValue(name as keyof AttackDraft, value);
    }
  }, [stored, baseStore, form]);

  const problems = useStore(form.store, ({ errorMap }) => errorMap.onChange) ?? NO_PROBLEMS;
  const wasSubmitted = useStore(form.store, ({ submissionAttempts }) => submissionAttempts > 0);

  return {
    form,
    leave,
    problems,
    wasSubmitted,
    failure: action.problem,
    save: () => action.run(() => form.handleSubmit({ thenLeave: true })),
    /** Saves what was typed too, and stays, so that relief can be filled in. */
    end: () =>
      action.run(() => {
        form.setFieldValue("endAt", endingNow(form.state.values.startAt, currentTime()));
        return form.handleSubmit({ thenLeave: false });
      }),
  };
};
