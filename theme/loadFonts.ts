import { loadAsync } from "expo-font";

import { FONT_FILES } from "./typeScale";

export const loadFonts = () => loadAsync(FONT_FILES);
