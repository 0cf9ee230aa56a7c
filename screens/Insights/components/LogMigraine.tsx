import { Button } from "@/components/ui/Button";
import { useTabNavigation } from "@/hooks/useTabNavigation";
import { openQuickLog } from "@/store/quickLog";

export const LogMigraine = () => {
  const { navigate } = useTabNavigation();
  const log = () => {
    navigate("Today");
    openQuickLog();
  };
  return <Button label="Log migraine" kind="soft" onPress={log} />;
};
