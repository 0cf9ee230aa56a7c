import type { ReactNode } from "react";
import { View } from "react-native";

import { themedSheet } from "../theme/look";
import { Words } from "./Words";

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
        <Words type="heading" role="heading">
          {title}
        </Words>
      )}
      {children}
    </View>
  );
};

const useStyles = themedSheet((colors) => ({
  frame: { borderRadius: 16, padding: 16, gap: 12 },
  card: { backgroundColor: colors.card },
  cautionWash: { backgroundColor: colors.cautionWash },
}));
