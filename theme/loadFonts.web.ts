import type * as Phone from "./loadFonts";
import { FONT_FILES } from "./typeScale";

/** expo-font would rebuild the page's styles for each font, and then poll until it has come. */
export const loadFonts: typeof Phone.loadFonts = async () => {
  const faces = Object.entries(FONT_FILES).map(
    ([name, url]) => new FontFace(name, `url("${url}")`),
  );
  for (const face of await Promise.all(faces.map((each) => each.load()))) document.fonts.add(face);
};
