import { Component, type ReactNode } from "react";

import { closeDialog } from "@/store/dialog";
import { reportFault } from "@/utils/reportFault";

import { Fault } from ".";

type Props = { children: ReactNode };

export class CrashGuard extends Component<Props, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    // The dialog may be what failed, and it would be shown again over the fault.
    closeDialog();
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown) {
    reportFault("screen", error);
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Fault
        title="This screen could not be shown"
        detail="Nothing has been deleted."
        onRetry={() => this.setState({ hasCrashed: false })}
      />
    );
  }
}
