import { browserLocalPersistence } from "firebase/auth";
import { createRoot } from "react-dom/client";
import { TextInput } from "react-native";

import { createApi } from "../src/api";
import { App } from "../src/App";
import { SketchMap } from "../src/components/map/SketchMap";
import { createRuntime } from "../src/runtime";
import { browserShelf, download, forgetEarlierRun, keepAcrossRestarts } from "./browser/storage";
import { wireSignal } from "./browser/signal";
import { askControl } from "./control/client";
import { setupSchema } from "./control/protocol";
import { emulatedBackend } from "./emulators/backend";
import { createHandset, standInPhone } from "./phone/stand-in";
import { Bench } from "./simulator/Bench";
import { startSimulator, type Simulator } from "./simulator/simulator";

declare global {
  interface Window {
    /** The browser tests and benchmarks work the simulator through this. */
    simulator: Simulator;
  }
}

// The sheets' text input asks for this, and react-native-web has it only under its old name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

async function boot(root: HTMLElement): Promise<void> {
  const { ports, runId } = setupSchema.parse(await askControl("setup"));
  forgetEarlierRun(runId);
  const handset = createHandset({ access: "denied", notices: "denied" });
  keepAcrossRestarts("handset", handset);
  handset.setState({ wakeLocks: 0 });

  const phone = standInPhone(handset, { openShelf: browserShelf, share: download });
  const backend = emulatedBackend(ports, browserLocalPersistence);
  wireSignal(handset, backend);
  const runtime = createRuntime(phone.device, createApi(backend));
  const simulator = await startSimulator(handset, phone, runtime);
  window.simulator = simulator;

  createRoot(root).render(
    <Bench simulator={simulator}>
      <App runtime={runtime} CourseMap={SketchMap} />
    </Bench>,
  );
}

void boot(document.getElementById("root") ?? document.body);
