import { useNavigation } from "@react-navigation/native";

import { InsightsIcon } from "@/components/ui/icons";
import { TileCard } from "@/components/ui/TileCard";

export const InsightsCard = () => {
  const { navigate } = useNavigation();
  return (
    <TileCard
      icon={InsightsIcon}
      title="Insights"
      onPress={() => navigate("Tabs", { screen: "Insights" })}
    />
  );
};
