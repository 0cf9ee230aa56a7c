export type Palette = {
  page: string;
  panel: string;
  card: string;
  line: string;
  scrim: string;
  ink: string;
  quietInk: string;
  /** Text and icons that invite a tap. */
  accent: string;
  accentWash: string;
  /** The main button, and the text on it. */
  action: string;
  onAction: string;
  caution: string;
  cautionWash: string;
  period: string;
  /** Bars, which would glare in the colour of text. */
  periodMark: string;
  periodWash: string;
  /** Severity bands. */
  light: string;
  medium: string;
  strong: string;
};

export const DAY_PALETTE: Palette = {
  page: "#F5F6F1",
  panel: "#E6EBE1",
  card: "#F9FAF6",
  line: "#CFD7C9",
  scrim: "#111512A6",
  ink: "#232B24",
  quietInk: "#535E53",
  accent: "#436542",
  accentWash: "#DAE5D3",
  action: "#4C6E4A",
  onAction: "#F5F6F1",
  caution: "#8C4630",
  cautionWash: "#F2E5D9",
  period: "#8E4F5E",
  periodMark: "#A56C7A",
  periodWash: "#EFDCDF",
  light: "#64845C",
  medium: "#9A7229",
  strong: "#9A4A36",
};

export const NIGHT_PALETTE: Palette = {
  page: "#111512",
  panel: "#191F1A",
  card: "#222923",
  line: "#354036",
  scrim: "#050705C4",
  ink: "#D3DBD0",
  quietInk: "#A0AC9F",
  accent: "#9BB893",
  accentWash: "#2B3A2C",
  action: "#3B553B",
  onAction: "#DDE6D9",
  caution: "#DBA48C",
  cautionWash: "#352B24",
  period: "#CC9BA6",
  periodMark: "#A57F88",
  periodWash: "#3A2A2F",
  light: "#84A27C",
  medium: "#C0A062",
  strong: "#D18A74",
};

/** Text stays between 4.5:1 and 8:1 against every ground: readable, and no brighter. */
export const CALM_PALETTE: Palette = {
  page: "#0B0E0C",
  panel: "#101411",
  card: "#161B17",
  line: "#323C33",
  scrim: "#030403D9",
  ink: "#97A496",
  quietInk: "#839082",
  accent: "#84997F",
  accentWash: "#1C251D",
  action: "#2B3A2C",
  onAction: "#9FAC9E",
  caution: "#AB8C7C",
  cautionWash: "#211C18",
  period: "#A3868D",
  periodMark: "#836A70",
  periodWash: "#291F22",
  light: "#637A60",
  medium: "#8A7C58",
  strong: "#A07A6B",
};
