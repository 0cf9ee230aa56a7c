import type { TextProps } from "react-native";

import { Words } from "./Words";

/** A quiet line of explanation. */
export const Note = (props: TextProps) => <Words type="small" tone="quietInk" {...props} />;
