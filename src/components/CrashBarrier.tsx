import { Component, type ReactNode } from "react";

import { words } from "../i18n";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";

/** Recording lives outside React, so a screen that fails here takes nothing with it. */
export class CrashBarrier extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <EmptyState
        icon="warning"
        tone="caution"
        title={words.gate.crashed}
        body={words.gate.crashedBody}
      >
        <Button label={words.tryAgain} onPress={() => this.setState({ crashed: false })} />
      </EmptyState>
    );
  }
}
