import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useDialog } from "@/store/dialog";

type Props = { children: ReactNode };

export const DialogHost = ({ children }: Props) => {
  const { dialog, serial } = useDialog();
  return (
    <>
      <View style={styles.app} aria-hidden={dialog !== null} collapsable={false}>
        {children}
      </View>
      <Fragment key={serial}>{dialog}</Fragment>
    </>
  );
};

const styles = StyleSheet.create({ app: { flex: 1 } });
