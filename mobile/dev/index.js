import { registerRootComponent } from "expo";
import { createRoot } from "react-dom/client";

import { App } from "@/app";
import { registerBackgroundServices } from "@/background-services";

import { camera } from "./adapters/camera";
import { DatePicker } from "./adapters/date-picker";
import { location } from "./adapters/location";
import { map } from "./adapters/map-view";
import { photoStore } from "./adapters/photo-store";
import { pushGateway } from "./adapters/push-gateway";
import { secureStore } from "./adapters/secure-store";
import { uploadFile } from "./adapters/upload-file";
import { TestLoginPanel } from "./test-login-panel";

/** @type {import("@/adapters").Adapters} */
const adapters = {
  map,
  location,
  pushGateway,
  secureStore,
  uploadFile,
  photoStore,
  camera,
  DatePicker
};

registerBackgroundServices(adapters);
registerRootComponent(() => <App adapters={adapters} />);
createRoot(document.getElementById("test-logins")).render(<TestLoginPanel />);
