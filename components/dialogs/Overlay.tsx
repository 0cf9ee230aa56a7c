import type { ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet } from "react-native";

export type OverlayProps = { label: string; onDismiss(): void; children: ReactNode };

/**
 * A plain view over the app. iOS refuses to present a native modal while a picker or a share sheet
 * is still closing, and the question would then never appear.
 */
export const Overlay = ({ onDismiss, children }: OverlayProps) => (
  <KeyboardAvoidingView
    behavior="padding"
    style={StyleSheet.absoluteFill}
    accessibilityViewIsModal
    onAccessibilityEscape={onDismiss}
  >
    {children}
  </KeyboardAvoidingView>
);
