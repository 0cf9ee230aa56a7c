import { useAnnouncement } from "@/hooks/useAnnouncement";

import { AppText } from "./AppText";

type Props = { message: string | undefined };

/** An error, beside what it is about. */
export const Problem = ({ message }: Props) => {
  useAnnouncement(message);
  return message ? (
    <AppText type="small" tone="caution" role="alert">
      {message}
    </AppText>
  ) : null;
};
