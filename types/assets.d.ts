declare module "*.svg" {
  import type { ComponentType } from "react";
  import type { SvgProps } from "react-native-svg";

  const Icon: ComponentType<SvgProps>;
  export default Icon;
}

declare module "*.ttf" {
  const asset: number;
  export default asset;
}
