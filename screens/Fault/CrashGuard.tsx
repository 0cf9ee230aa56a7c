import { Component, type ReactNode } from "react";

import { reportFault } from "@/utils/reportFault";

import { Fault } from ".";

type Props = { children: ReactNode };

export class CrashGuard extends Component<Props, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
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
        detail="Everything that you saved is still on this device."
        onRetry={() => this.setState({ hasCrashed: false })}
      />
    );
  }
}
