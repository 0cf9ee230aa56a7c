import { Text, type TextProps, type TextStyle } from "react-native";

import { themedStyles } from "@/theme/look";
import type { Palette } from "@/theme/palettes";
import { TYPE_SCALE, typeStyle, type TypeName } from "@/theme/typeScale";

type Props = TextProps & { type?: TypeName; tone?: keyof Palette; centered?: boolean };

/** All of the app's text. It applies the system's and Calm Mode's scale itself, once. */
export const AppText = ({ type = "body", tone = "ink", centered, style, ...rest }: Props) => {
  const types = useTypes();
  const tones = useTones();
  return (
    <Text
      allowFontScaling={false}
      style={[types[type], tones[tone], centered && types.centered, style]}
      {...rest}
    />
  );
};

const stylesBy = <Key extends string>(keys: Record<Key, unknown>, style: (key: Key) => TextStyle) =>
  Object.fromEntries(Object.keys(keys).map((key) => [key, style(key as Key)])) as Record<
    Key,
    TextStyle
  >;

const useTypes = themedStyles((_, { textScale }) => ({
  ...stylesBy(TYPE_SCALE, (name) => typeStyle(name, textScale)),
  centered: { textAlign: "center" },
}));

const useTones = themedStyles((colors) => stylesBy(colors, (tone) => ({ color: colors[tone] })));
