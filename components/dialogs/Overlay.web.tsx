import { Modal } from "react-native";

import type { OverlayProps } from "./Overlay";

/** The browser's twin keeps the keyboard's focus inside the dialog. */
export const Overlay = ({ label, children }: OverlayProps) => (
  <Modal transparent aria-label={label}>
    {children}
  </Modal>
);
