import type { DocumentPickerOptions } from "expo-document-picker";

/** The picked file is moved afterwards, so it must be a copy that belongs to the app. */
export const PICKER_OPTIONS: DocumentPickerOptions = { copyToCacheDirectory: true };
