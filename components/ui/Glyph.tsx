import type { ComponentType } from "react";
import type { SvgProps } from "react-native-svg";

import { useLook } from "@/theme/look";
import type { Palette } from "@/theme/palettes";

export type Icon = ComponentType<SvgProps>;

type Props = { icon: Icon; tone?: keyof Palette; size?: number };

/** An icon is decoration: the control around it has the spoken label. */
export const Glyph = ({ icon: Outline, tone = "accent", size = 24 }: Props) => (
  <Outline
    width={size}
    height={size}
    color={useLook().colors[tone]}
    strokeWidth={1.75}
    aria-hidden
  />
);
