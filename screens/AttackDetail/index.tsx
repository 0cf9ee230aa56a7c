import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { useCallback, useState } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { NoticeIcon } from "@/components/ui/icons";
import { Page } from "@/components/ui/Page";
import { BackBar } from "@/components/ui/TitleBar";
import { draftOf } from "@/domain/attackDraft";
import { FIRST_SEVERITY, blankAttack } from "@/domain/attacks";
import { useDiaryQuery } from "@/hooks/diary/useDiaryQuery";
import { readAttack, readDosesOf } from "@/services/database/diary/queries";
import type { Sql } from "@/services/database/sql";
import { currentTime } from "@/store/clock";
import { attackInMemory } from "@/store/tappedAttack";
import type { StackRoutes } from "@/types/routes";

import { AttackForm } from "./components/AttackForm";

type Props = NativeStackScreenProps<StackRoutes, "Attack">;

const StoredAttack = ({ id, onLeave }: { id: string; onLeave(): void }) => {
  const stored = useDiaryQuery(
    useCallback(
      async (sql: Sql) => {
        const [attack, doses] = await Promise.all([readAttack(sql, id), readDosesOf(sql, [id])]);
        return attack && draftOf(attack, doses);
      },
      [id],
    ),
  );
  // Once shown, the form stays even if another device deletes the attack, with all that was typed.
  const [first, setFirst] = useState(() => {
    // The form takes in the stored version, doses and all, as it does another device's change.
    const known = attackInMemory(id);
    return known && draftOf(known);
  });
  if (stored && !first) setFirst(stored);

  if (first)
    return <AttackForm id={id} initial={first} stored={stored === undefined ? first : stored} />;
  return (
    <Page header={<BackBar title="Attack" />}>
      {stored === null && (
        <EmptyState icon={NoticeIcon} title="This attack has been deleted">
          <Button label="Go back" kind="soft" onPress={onLeave} />
        </EmptyState>
      )}
    </Page>
  );
};

const NewAttack = ({ startAt, severity }: { startAt?: string; severity?: string }) => {
  const [initial] = useState(() =>
    draftOf({
      ...blankAttack(startAt ?? currentTime(), currentTime()),
      severity: Number(severity ?? FIRST_SEVERITY),
    }),
  );
  return <AttackForm id={null} initial={initial} stored={null} />;
};

export const AttackDetail = ({ route: { params }, navigation }: Props) =>
  params?.id ? (
    <StoredAttack key={params.id} id={params.id} onLeave={navigation.goBack} />
  ) : (
    <NewAttack {...params} />
  );
