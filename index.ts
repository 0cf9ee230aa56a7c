import { registerRootComponent } from "expo";

import { App } from "./App";
import { openEarly } from "./store/launch";

registerRootComponent(App);
openEarly();
