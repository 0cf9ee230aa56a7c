import type { DocumentPickerOptions } from "expo-document-picker";

/** iOS has made a copy already. Asked for another, the library would leave the first behind. */
export const PICKER_OPTIONS: DocumentPickerOptions = { copyToCacheDirectory: false };
