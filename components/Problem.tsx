import { useAnnouncement } from "../hooks/useAnnouncement";
import { Words } from "./Words";

type Props = { message: string | undefined };

/** An error, beside what it is about. */
export const Problem = ({ message }: Props) => {
  useAnnouncement(message);
  return message ? (
    <Words type="small" tone="caution" role="alert">
      {message}
    </Words>
  ) : null;
};
