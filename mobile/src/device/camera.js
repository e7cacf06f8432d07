import { Camera, CameraView } from "expo-camera";
import { useImperativeHandle, useRef } from "react";

/** @type {import("@/adapters").CameraAdapter} */
export const camera = {
  async getPermission() {
    return (await Camera.getCameraPermissionsAsync()).status;
  },

  async requestPermission() {
    return (await Camera.requestCameraPermissionsAsync()).status;
  },

  Viewfinder
};

/** @param {import("@/adapters").ViewfinderProps} props */
function Viewfinder({ ref, facing, onReady, onError, style }) {
  const cameraRef = useRef(null);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => (await cameraRef.current.takePictureAsync()).uri
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing={facing}
      onCameraReady={onReady}
      onMountError={onError}
      style={style}
    />
  );
}
