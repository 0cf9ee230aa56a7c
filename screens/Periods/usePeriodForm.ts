import { useForm, useStore } from "@tanstack/react-form";
import { useEffect, useMemo, useRef, useState } from "react";

import { useLeaveGuard } from "@/components/dialogs/useLeaveGuard";
import { savePeriodOrAsk } from "@/components/diary/savePeriodOrAsk";
import type { PlainDate } from "@/domain/days";
import { othersThan, periodProblems } from "@/domain/periodEntry";
import { fieldsOfSpan, type PeriodDays, type PeriodSpan } from "@/domain/periods";
import { NO_PROBLEMS } from "@/domain/problems";
import { currentPeriods } from "@/hooks/diary/periods";
import { useAction } from "@/hooks/useAction";
import { currentTime } from "@/store/clock";
import { changedFields, isEmpty } from "@/utils/fields";

export type PeriodFormApi = ReturnType<typeof usePeriodForm>["form"];

type Values = { startDate: PlainDate | null; endDate: PlainDate | null };

/** A new entry holds no date until she gives one, so a stray tap on Save has nothing to store. */
const BLANK: Values = { startDate: null, endDate: null };

const fieldsOf = ({ startDate, endDate }: Values) => ({ startDate: startDate ?? "", endDate });

/** With no `span` the form adds periods, and stays ready for the next. */
export const usePeriodForm = (span: PeriodSpan | null) => {
  const action = useAction();
  const [saves, setSaves] = useState<PeriodDays[]>([]);
  const start = span?.start;
  // A mistyped end is shown as it was typed, not as it is cut on reading.
  const end = span?.uncutEnd ?? span?.end ?? null;
  const base = useMemo(
    (): Values => (start === undefined ? BLANK : fieldsOfSpan({ start, end })),
    [start, end],
  );

  const changesIn = (values: Values) => changedFields(fieldsOf(base), fieldsOf(values));

  const check = ({ value }: { value: Values }) => {
    if (isEmpty(changedFields(base, value))) return undefined;
    const others = othersThan(span, currentPeriods());
    const problems = periodProblems(fieldsOf(value), others, currentTime(), changesIn(value));
    return isEmpty(problems) ? undefined : problems;
  };

  const form = useForm({
    defaultValues: base,
    canSubmitWhenInvalid: true,
    validators: { onChange: check },
    onSubmit: async ({ value, formApi }): Promise<void> => {
      const changes = changesIn(value);
      if (isEmpty(changes)) return leave();
      const onSaved = (period: PeriodDays) => {
        if (span) return leave();
        formApi.reset();
        setSaves((earlier) => [...earlier, period]);
      };
      await savePeriodOrAsk({ fields: fieldsOf(value), edited: span, changes }, { onSaved });
    },
  });

  // A change from another device shows in the fields that have not been edited here.
  const lastBase = useRef(base);
  useEffect(() => {
    if (lastBase.current === base) return;
    const typed = changedFields(lastBase.current, form.state.values);
    lastBase.current = base;
    for (const name of ["startDate", "endDate"] as const) {
      if (!(name in typed))
        form.setFieldValue(name, base[name], { dontValidate: true, dontUpdateMeta: true });
    }
  }, [base, form]);

  const hasChanges = useStore(form.store, ({ values }) => !isEmpty(changedFields(base, values)));
  const leave = useLeaveGuard(hasChanges);

  return {
    form,
    leave,
    hasChanges,
    /** What was last saved, until she begins the next entry. */
    saved: hasChanges ? undefined : saves.at(-1),
    saveCount: saves.length,
    problems: useStore(form.store, ({ errorMap }) => errorMap.onChange) ?? NO_PROBLEMS,
    failure: action.problem,
    save: () => action.run(() => form.handleSubmit()),
  };
};
