import { Component, type ReactNode } from "react";

import { closeDialog } from "@/store/dialog";
import { reportFault } from "@/utils/reportFault";

import { Fault } from ".";

type Props = { children: ReactNode };

type State = { phase: "running" | "crashed" | "showingFault" };

export class CrashGuard extends Component<Props, State> {
  override state: State = { phase: "running" };

  static getDerivedStateFromError() {
    return { phase: "crashed" };
  }

  override componentDidCatch(error: unknown) {
    reportFault("screen", error);
    // A dialog may be what failed, and the fault's screen would show it again.
    closeDialog();
    this.setState({ phase: "showingFault" });
  }

  override render() {
    if (this.state.phase === "running") return this.props.children;
    if (this.state.phase === "crashed") return null;
    return (
      <Fault
        title="This screen could not be shown"
        detail="Nothing has been deleted."
        onRetry={() => this.setState({ phase: "running" })}
      />
    );
  }
}
