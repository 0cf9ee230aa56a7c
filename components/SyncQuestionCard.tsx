import { QUESTIONS } from "../services/sync/statusWording";
import { agreeToSync, setSyncEnabled, useSyncQuestion } from "../store/sync";
import { Button } from "./Button";
import { Card } from "./Card";
import { Words } from "./Words";

/** A banner and no dialog, so that it never stands between the user and logging an attack. */
export const SyncQuestionCard = () => {
  const question = useSyncQuestion();
  if (!question) return null;
  const { title, detail, agree } = QUESTIONS[question];
  return (
    <Card title={title} ground="cautionWash" testID="sync-question">
      <Words type="small">{detail}</Words>
      <Button label={agree} onPress={agreeToSync} />
      <Button label="Turn sync off" kind="plain" onPress={() => setSyncEnabled(false)} />
    </Card>
  );
};
