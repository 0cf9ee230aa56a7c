import { Segments } from "@/components/ui/Segments";

const HOURS_EARLIER = [1, 2, 4];

type Props = {
  label: string;
  /** What the first segment says: the time that the others count back from. */
  unmoved: string;
  hours: number | null;
  /** More hours than this cannot be chosen. */
  maxHours?: number;
  onChoose(hours: number): void;
};

/** Each segment counts from the same time, so a second tap moves nothing further. */
export const EarlierRow = ({ label, unmoved, hours, maxHours = Infinity, onChoose }: Props) => (
  <Segments
    label={label}
    chosen={hours}
    segments={[
      { value: 0, label: unmoved, testID: "earlier-none" },
      ...HOURS_EARLIER.map((value) => ({
        value,
        label: `${value} h`,
        detail: "earlier",
        disabled: value > maxHours,
        testID: `earlier-${value}h`,
      })),
    ]}
    onChoose={onChoose}
  />
);
