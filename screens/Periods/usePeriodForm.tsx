import { useForm, useStore } from "@tanstack/react-form";
import { useEffect, useMemo, useRef } from "react";

import { Dialog } from "@/components/dialogs/Dialog";
import { useLeaveGuard } from "@/components/dialogs/useLeaveGuard";
import { joinedWith, periodProblems } from "@/domain/periodEntry";
import { daysOfPeriod, fieldsOfSpan, type PeriodSpan } from "@/domain/periods";
import { describePeriod } from "@/domain/periodWording";
import type { PeriodFields } from "@/domain/records";
import { addPeriod, currentPeriods, updatePeriod } from "@/hooks/diary/periods";
import { feelSaved } from "@/hooks/haptics";
import { useAction } from "@/hooks/useAction";
import { currentTime, useToday } from "@/store/clock";
import { showDialog } from "@/store/dialog";
import { changedFields, isEmpty } from "@/utils/fields";

export type PeriodFormApi = ReturnType<typeof usePeriodForm>["form"];

/** With no `span` the form adds periods, and stays ready for the next. */
export const usePeriodForm = (span: PeriodSpan | null) => {
  const action = useAction();
  const today = useToday();
  const { start, end } = span ?? { start: today, end: null };
  const base = useMemo(() => fieldsOfSpan({ start, end }), [start, end]);

  const others = () => currentPeriods().filter(({ ids }) => !span?.ids.includes(ids[0]!));

  const check = ({ value }: { value: PeriodFields }) => {
    const entered = span ? changedFields(base, value) : value;
    const problems = periodProblems(value, others(), currentTime(), entered);
    return isEmpty(problems) ? undefined : problems;
  };

  const form = useForm({
    defaultValues: base,
    canSubmitWhenInvalid: true,
    validators: { onChange: check },
    onSubmit: async ({ value, formApi }): Promise<void> => {
      const onSaved = () => {
        feelSaved();
        if (span) leave();
        else formApi.reset();
      };
      const changes = changedFields(base, value);
      if (span && isEmpty(changes)) return leave();

      const extension = joinedWith(daysOfPeriod(value), others());
      if (!extension) {
        await (span ? updatePeriod(span.ids, value, changes) : addPeriod(value));
        return onSaved();
      }
      const ids = [...extension.ids, ...(span?.ids ?? [])];
      showDialog(
        <Dialog
          title="Is this the same period?"
          message={`It will be saved as one period, ${describePeriod(extension)}.`}
          choices={[
            {
              label: "Extend that period",
              kind: "main",
              run: () => updatePeriod(ids, fieldsOfSpan(extension)).then(onSaved),
            },
          ]}
        />,
      );
    },
  });

  // A change from another device shows in the fields that have not been edited here.
  const lastBase = useRef(base);
  useEffect(() => {
    const typed = changedFields(lastBase.current, form.state.values);
    lastBase.current = base;
    for (const name of ["startDate", "endDate"] as const) {
      if (!(name in typed))
        form.setFieldValue(name, base[name], { dontValidate: true, dontUpdateMeta: true });
    }
  }, [base, form]);

  const leave = useLeaveGuard(
    useStore(form.store, ({ values }) => !isEmpty(changedFields(base, values))),
  );

  return {
    form,
    leave,
    problems: useStore(form.store, ({ errorMap }) => errorMap.onChange) ?? {},
    failure: action.problem,
    save: () => action.run(() => form.handleSubmit()),
  };
};
