import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { NoticeIcon } from "@/components/ui/icons";
import { Page } from "@/components/ui/Page";
import { BackBar } from "@/components/ui/TitleBar";
import { draftOf } from "@/domain/attackDraft";
import { FIRST_SEVERITY, blankAttack } from "@/domain/attacks";
import { useAttack, useRecentAttack } from "@/hooks/diary/attacks";
import { currentTime } from "@/store/clock";
import type { StackRoutes } from "@/types/routes";

import { AttackForm } from "./components/AttackForm";

type Props = NativeStackScreenProps<StackRoutes, "Attack">;

const StoredAttack = ({ id, onLeave }: { id: string; onLeave(): void }) => {
  const stored = useAttack(id);
  const inMemory = useRecentAttack(id);
  // Once shown, the form stays even if another device deletes the attack, with all that was typed.
  const [first, setFirst] = useState(inMemory);
  if (stored && !first) setFirst(stored);

  if (first)
    return <AttackForm id={id} initial={first} stored={stored === undefined ? first : stored} />;
  // Drawing an empty page would only keep the attack waiting.
  if (stored === undefined) return null;
  return (
    <Page header={<BackBar title="Attack" />}>
      <EmptyState icon={NoticeIcon} title="This attack has been deleted">
        <Button label="Go back" kind="soft" onPress={onLeave} />
      </EmptyState>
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
  return <AttackForm id={null} initial={initial} stored={null} isHandedOver={!!severity} />;
};

export const AttackDetail = ({ route: { params }, navigation }: Props) => (
  <GestureHandlerRootView>
    {params?.id ? (
      <StoredAttack key={params.id} id={params.id} onLeave={navigation.goBack} />
    ) : (
      <NewAttack {...params} />
    )}
  </GestureHandlerRootView>
);
