import type { TextProps } from "react-native";

import { AppText } from "./AppText";

/** A quiet line of explanation. */
export const Note = (props: TextProps) => <AppText type="small" tone="quietInk" {...props} />;
