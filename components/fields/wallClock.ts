import dayjs from "dayjs";

/** The system's pickers speak in dates of the device's zone; these carry the digits across. */
export const toPickerDate = (value: string) => dayjs(value).toDate();

export const fromPickerDate = (date: Date, withTime: boolean) =>
  dayjs(date).format(withTime ? "YYYY-MM-DDTHH:mm" : "YYYY-MM-DD");
