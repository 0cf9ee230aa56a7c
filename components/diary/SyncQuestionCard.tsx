import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { QUESTIONS } from "@/services/sync/statusWording";
import { agreeToSync, setSyncEnabled, useSyncQuestion } from "@/store/sync";

/** A banner and no dialog, so that it never stands between the user and logging an attack. */
export const SyncQuestionCard = () => {
  const question = useSyncQuestion();
  if (!question) return null;
  const { title, detail, agree } = QUESTIONS[question];
  return (
    <Card title={title} ground="cautionWash" testID="sync-question">
      <AppText type="small">{detail}</AppText>
      <Button label={agree} onPress={agreeToSync} />
      <Button label="Turn sync off" kind="plain" onPress={() => setSyncEnabled(false)} />
    </Card>
  );
};
