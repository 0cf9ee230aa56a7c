import { useForm } from "@tanstack/react-form";

import { ChoiceField } from "@/components/fields/ChoiceField";
import { ToggleLine } from "@/components/ui/OptionLine";
import { CYCLE_LENGTHS, PERIOD_LENGTHS } from "@/domain/cycle";
import { setPreferences, usePreferences } from "@/store/preferences";

const LENGTH_QUESTIONS = [
  { name: "typicalCycleLen", label: "Typical cycle length", ...CYCLE_LENGTHS },
  { name: "typicalPeriodLen", label: "Typical period length", ...PERIOD_LENGTHS },
] as const;

const daysFrom = (min: number, max: number) =>
  Array.from({ length: max - min + 1 }, (_, index) => ({
    value: String(min + index),
    label: `${min + index} days`,
  }));

/** Each answer applies at once. */
export const CycleQuestions = () => {
  const { cycleTracking, typicalCycleLen, typicalPeriodLen } = usePreferences();
  const form = useForm({
    defaultValues: { cycleTracking, typicalCycleLen, typicalPeriodLen },
    listeners: { onChange: ({ formApi }) => setPreferences(formApi.state.values) },
  });
  return (
    <>
      <form.Field name="cycleTracking">
        {(field) => (
          <ToggleLine
            label="Track my cycle"
            detail="Log periods, and see whether attacks follow your cycle."
            testID="cycle-tracking"
            value={field.state.value}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
      {cycleTracking &&
        LENGTH_QUESTIONS.map(({ name, label, min, max }) => (
          <form.Field key={name} name={name}>
            {(field) => (
              <ChoiceField
                label={label}
                options={daysFrom(min, max)}
                value={String(field.state.value)}
                onChange={(days) => field.handleChange(Number(days))}
              />
            )}
          </form.Field>
        ))}
    </>
  );
};
