import { useNavigation } from "@react-navigation/native";

import { Button } from "@/components/ui/Button";
import { openQuickLog } from "@/store/quickLog";

export const LogMigraine = () => {
  const { navigate } = useNavigation();
  const log = () => {
    navigate("Tabs", { screen: "Today" });
    openQuickLog();
  };
  return <Button label="Log migraine" kind="soft" onPress={log} />;
};
