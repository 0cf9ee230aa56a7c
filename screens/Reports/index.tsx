import { useState } from "react";

import { MomentField } from "@/components/fields/MomentField";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Chip, ChipRow } from "@/components/ui/Chip";
import { ToggleLine } from "@/components/ui/OptionLine";
import { Page } from "@/components/ui/Page";
import { Problem } from "@/components/ui/Problem";
import { BackBar } from "@/components/ui/TitleBar";
import { dateOf, dayOf, lastMonths, type PlainDate } from "@/domain/days";
import { rangeProblems } from "@/domain/problems";
import { PRESET_MONTHS, presetCovering } from "@/domain/reportRange";
import { counted } from "@/domain/wording";
import { useFirstDays } from "@/hooks/diary/insights";
import { reportHtml } from "@/hooks/diary/report";
import { useAction } from "@/hooks/useAction";
import { useDeviceCalendar } from "@/hooks/useDeviceCalendar";
import { sharePdf } from "@/services/files/deviceFiles";
import { currentTime, useToday } from "@/store/clock";
import { useTypicalLengths } from "@/store/preferences";
import { isEmpty } from "@/utils/fields";

import { Contents } from "./components/Contents";

type Dates = { from: PlainDate; to: PlainDate };

export const Reports = () => {
  const today = useToday();
  const typical = useTypicalLengths();
  const firstDays = useFirstDays();
  const { uses24Hours } = useDeviceCalendar();
  // A preset's number of months, or dates of the user's own.
  const [chosen, setChoice] = useState<number | Dates>();
  const [withNotes, setWithNotes] = useState(false);
  const [isWorking, setIsWorking] = useState(false);
  const { run, problem } = useAction("The PDF could not be made.");

  if (!firstDays) return <Page header={<BackBar title="Reports" />} />;

  const choice = chosen ?? presetCovering(typical ? firstDays.any : firstDays.attack, today);
  const dates: Dates =
    typeof choice === "number"
      ? { from: dateOf(lastMonths(choice, today).from), to: dateOf(today) }
      : choice;
  const problems = rangeProblems(dates, today);
  const range = { from: dayOf(dates.from), to: dayOf(dates.to) };

  const create = () =>
    run(async () => {
      setIsWorking(true);
      try {
        const html = await reportHtml({
          range,
          now: currentTime(),
          withNotes,
          uses24Hours,
          typical,
        });
        await sharePdf(`migraine-report-${dates.from}-to-${dates.to}.pdf`, html);
      } finally {
        setIsWorking(false);
      }
    });

  return (
    <Page
      header={<BackBar title="Reports" />}
      footer={
        <>
          <Problem message={problem} />
          <Button
            label={isWorking ? "Creating…" : "Create PDF"}
            testID="create-pdf"
            disabled={!isEmpty(problems)}
            onPress={create}
          />
        </>
      }
    >
      <Card title="Dates">
        <ChipRow role="radiogroup" aria-label="Range">
          {PRESET_MONTHS.map((months) => (
            <Chip
              key={months}
              role="radio"
              label={counted(months, "month")}
              isChosen={choice === months}
              onPress={() => setChoice(months)}
            />
          ))}
        </ChipRow>
        <MomentField
          dateOnly
          label="From"
          value={dates.from}
          problem={problems.from}
          onChange={(from) => setChoice({ ...dates, from: from ?? "" })}
        />
        <MomentField
          dateOnly
          label="To"
          value={dates.to}
          problem={problems.to}
          onChange={(to) => setChoice({ ...dates, to: to ?? "" })}
        />
      </Card>
      <Card>
        <ToggleLine
          label="Include notes"
          detail="Your own words on each attack."
          testID="include-notes"
          value={withNotes}
          onChange={setWithNotes}
        />
      </Card>
      {isEmpty(problems) && <Contents {...range} />}
    </Page>
  );
};
