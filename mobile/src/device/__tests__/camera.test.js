import { fireEvent, render, screen } from "@testing-library/react-native";
import { Camera, CameraView } from "expo-camera";
import { createRef } from "react";

import { camera } from "@/device/camera";

afterEach(() => jest.restoreAllMocks());

it.each([
  ["getPermission", "getCameraPermissionsAsync"],
  ["requestPermission", "requestCameraPermissionsAsync"]
])("%s returns the status from %s", async (method, expoMethod) => {
  jest.spyOn(Camera, expoMethod).mockResolvedValue({ status: "denied", granted: false });

  expect(await camera[method]()).toBe("denied");
});

it("selects the camera that `facing` names", () => {
  render(<camera.Viewfinder facing="front" />);

  expect(screen.UNSAFE_getByType(CameraView).props.facing).toBe("front");
});

it.each([
  ["onReady", "cameraReady"],
  ["onError", "mountError"]
])("calls %s on the native %s event", (propName, eventName) => {
  const handler = jest.fn();
  render(<camera.Viewfinder facing="front" {...{ [propName]: handler }} />);

  fireEvent(screen.root, eventName, { nativeEvent: {} });

  expect(handler).toHaveBeenCalledTimes(1);
});

it("resolves takePhoto to the URI of the picture", async () => {
  jest.spyOn(CameraView.prototype, "takePictureAsync").mockResolvedValue({ uri: "file:///a.jpg" });
  const ref = createRef();
  render(<camera.Viewfinder ref={ref} facing="front" />);

  expect(await ref.current.takePhoto()).toBe("file:///a.jpg");
});
