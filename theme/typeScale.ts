import regular from "@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf";
import medium from "@expo-google-fonts/figtree/500Medium/Figtree_500Medium.ttf";
import semiBold from "@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf";

export const FONT_FILES = {
  "Figtree-Regular": regular,
  "Figtree-Medium": medium,
  "Figtree-SemiBold": semiBold,
};

type TypeStep = { font: keyof typeof FONT_FILES; size: number; maxScale: number };

/** Text that is large already, or that shares a row with six others, grows less. */
export const TYPE_SCALE = {
  display: { font: "Figtree-Medium", size: 52, maxScale: 1.2 },
  title: { font: "Figtree-Medium", size: 24, maxScale: 1.35 },
  heading: { font: "Figtree-SemiBold", size: 18, maxScale: 1.7 },
  strong: { font: "Figtree-SemiBold", size: 16, maxScale: 2 },
  body: { font: "Figtree-Regular", size: 16, maxScale: 2 },
  small: { font: "Figtree-Regular", size: 14, maxScale: 2 },
  cell: { font: "Figtree-Medium", size: 15, maxScale: 1.25 },
  cellNote: { font: "Figtree-Medium", size: 12, maxScale: 1.25 },
  axis: { font: "Figtree-Medium", size: 12, maxScale: 1.05 },
} satisfies Record<string, TypeStep>;

export type TypeName = keyof typeof TYPE_SCALE;

export const CALM_TEXT_SCALE = 1.2;

export const typeStyle = (name: TypeName, textScale: number) => {
  const { font, size, maxScale } = TYPE_SCALE[name];
  const fontSize = size * Math.min(textScale, maxScale);
  return { fontFamily: font, fontSize, lineHeight: Math.round(fontSize * 1.3) };
};
