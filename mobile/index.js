import { registerRootComponent } from "expo";

import { App } from "@/app";
import { camera } from "@/device/camera";
import { DatePicker } from "@/device/date-picker";
import { location } from "@/device/location";
import { map } from "@/device/map-view";
import { secureStore } from "@/device/secure-store";
import { uploadFile } from "@/device/upload-file";

/** @type {import("@/adapters").Adapters} */
const adapters = { map, location, secureStore, uploadFile, camera, DatePicker };

registerRootComponent(() => <App adapters={adapters} />);
