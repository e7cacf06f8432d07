import { registerRootComponent } from "expo";

import { App } from "@/app";
import { registerBackgroundServices } from "@/background-services";
import { camera } from "@/device/camera";
import { DatePicker } from "@/device/date-picker";
import { location } from "@/device/location";
import { map } from "@/device/map-view";
import { photoStore } from "@/device/photo-store";
import { createPushGateway } from "@/device/push-gateway";
import { secureStore } from "@/device/secure-store";
import { uploadFile } from "@/device/upload-file";

/** @type {import("@/adapters").Adapters} */
const adapters = {
  map,
  location,
  pushGateway: createPushGateway(),
  secureStore,
  uploadFile,
  photoStore,
  camera,
  DatePicker
};

registerBackgroundServices(adapters);
registerRootComponent(() => <App adapters={adapters} />);
