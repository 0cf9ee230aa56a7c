import type { ReactNode } from "react";
import { View } from "react-native";

import { themedStyles } from "@/theme/look";

import { AppText } from "./AppText";

type Props = {
  title?: string;
  ground?: "card" | "cautionWash";
  testID?: string;
  children: ReactNode;
};

export const Card = ({ title, ground = "card", testID, children }: Props) => {
  const styles = useStyles();
  return (
    <View style={[styles.frame, styles[ground]]} testID={testID}>
      {title && (
        <AppText type="heading" role="heading">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  frame: { borderRadius: 16, padding: 16, gap: 12 },
  card: { backgroundColor: colors.card },
  cautionWash: { backgroundColor: colors.cautionWash },
}));
