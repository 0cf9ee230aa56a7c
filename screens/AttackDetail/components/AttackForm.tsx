import { useStore } from "@tanstack/react-form";
import { useRef } from "react";
import { StyleSheet, View } from "react-native";

import { Dialog } from "@/components/dialogs/Dialog";
import { ReplacedEdits } from "@/components/diary/ReplacedEdits";
import { SeveritySlider } from "@/components/diary/SeveritySlider";
import { TextField } from "@/components/fields/TextField";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Deferred } from "@/components/ui/Deferred";
import { Page, type PageHandle } from "@/components/ui/Page";
import { Problem } from "@/components/ui/Problem";
import { BackBar } from "@/components/ui/TitleBar";
import { MAX_NOTES_LENGTH } from "@/domain/limits";
import { NO_PROBLEMS } from "@/domain/problems";
import { deleteAttack, useOngoingId } from "@/hooks/diary/attacks";
import { showDialog } from "@/store/dialog";

import { useAttackForm, type AttackSource } from "../useAttackForm";
import { Doses } from "./Doses";
import { TagChips } from "./TagChips";
import { Times } from "./Times";

const TAG_FIELDS = [
  { name: "symptomIds", kind: "symptom", title: "Symptoms" },
  { name: "triggerIds", kind: "trigger", title: "Triggers" },
] as const;

export const AttackForm = (source: AttackSource) => {
  const { id, initial, stored } = source;
  const page = useRef<PageHandle>(null);
  const editor = useAttackForm(source, () => page.current?.scrollToTop());
  const { form, base, length, moves, problems, refusedSaves, failure } = editor;
  const { setTimes, save, end, leave } = editor;
  const wasRefused = refusedSaves > 0;
  const isOngoing = useOngoingId() === id;
  const hasEnd = useStore(form.store, ({ values }) => values.endAt !== null);

  const askToDelete = (attackId: string) =>
    showDialog(
      <Dialog
        title="Delete this attack?"
        message="Its medication entries and notes go with it. This can’t be undone."
        choices={[
          {
            label: "Delete",
            kind: "caution",
            run: () => deleteAttack(attackId).then(leave),
          },
        ]}
      />,
    );

  const footer = (
    <>
      <Problem
        message={failure ?? (wasRefused ? "Correct the marked field to save." : undefined)}
      />
      <View style={styles.actions}>
        {isOngoing && !hasEnd && (
          <Button
            label="End"
            spokenLabel="End attack"
            kind="soft"
            testID="end-attack"
            style={styles.action}
            onPress={end}
          />
        )}
        <Button label="Save" testID="save-details" style={styles.action} onPress={save} />
      </View>
    </>
  );

  const severity = (
    <Card title="Severity">
      <form.Subscribe selector={({ values }) => values.severity}>
        {(value) => (
          <SeveritySlider value={value} onChange={(next) => form.setFieldValue("severity", next)} />
        )}
      </form.Subscribe>
    </Card>
  );

  const doses = (
    <Doses
      form={form}
      storedDoses={base.doses}
      problems={wasRefused ? problems : NO_PROBLEMS}
      awaitsLength={!id && length !== "noEnd"}
    />
  );

  return (
    <Page
      ref={page}
      saveAttempts={refusedSaves}
      header={<BackBar title={id ? "Attack" : "Add attack"} />}
      footer={footer}
    >
      {id && !stored && (
        <Card ground="cautionWash">
          <AppText>This attack has been deleted. Save brings it back as you see it here.</AppText>
        </Card>
      )}
      {id && stored && <ReplacedEdits ids={[id]} />}
      <Times
        form={form}
        length={length}
        moves={moves}
        problems={problems}
        setTimes={setTimes}
        isNew={!id}
        isOngoing={isOngoing}
        storedEnd={base.endAt}
        wasRefused={wasRefused}
      />
      {/* A stored attack has its severity, and is mostly opened for its doses and their relief. */}
      {id ? doses : severity}
      <Deferred>
        {id ? severity : doses}
        {TAG_FIELDS.map(({ name, kind, title }) => (
          <Card key={name} title={title}>
            <TagChips form={form} name={name} kind={kind} keptIds={initial[name]} />
          </Card>
        ))}
        <Card>
          <form.Subscribe selector={({ values }) => values.notes}>
            {(notes) => (
              <TextField
                label="Notes"
                multiline
                limit={MAX_NOTES_LENGTH}
                value={notes}
                problem={problems.notes}
                onChangeText={(text) => form.setFieldValue("notes", text)}
              />
            )}
          </form.Subscribe>
        </Card>
        {id && stored && (
          <Button label="Delete attack" kind="caution" onPress={() => askToDelete(id)} />
        )}
      </Deferred>
    </Page>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: 8 },
  action: { flex: 1 },
});
