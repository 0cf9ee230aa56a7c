import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { TARGET_SIZE } from "@/theme/look";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { BackIcon } from "./icons";

type Props = { title: string; left?: ReactNode; right?: ReactNode };

export const TitleBar = ({ title, left, right }: Props) => (
  <View style={styles.bar}>
    <View style={styles.side}>{left}</View>
    <AppText type="title" role="heading" centered style={styles.title}>
      {title}
    </AppText>
    <View style={styles.side}>{right}</View>
  </View>
);

export const BackBar = ({ title }: Pick<Props, "title">) => {
  const navigation = useNavigation();
  const back = <IconButton icon={BackIcon} label="Back" onPress={() => navigation.goBack()} />;
  return <TitleBar title={title} left={back} />;
};

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", paddingHorizontal: 8, paddingVertical: 8 },
  side: { width: TARGET_SIZE, minHeight: TARGET_SIZE },
  title: { flex: 1 },
});
