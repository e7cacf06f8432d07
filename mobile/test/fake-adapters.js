import { useEffect, useEffectEvent, useImperativeHandle } from "react";
import { View } from "react-native";

import { TEATRO_SOLIS } from "./factories";

/** @returns {import("@/adapters").Adapters} */
export function createFakeAdapters(overrides = {}) {
  return {
    map: { MapView: FakeMapView, ProviderMarker: FakeProviderMarker },
    location: createFakeLocation(),
    secureStore: createFakeSecureStore(),
    uploadFile: jest.fn(async () => ({ status: 201, body: '{"url": "/files/uploaded"}' })),
    camera: createFakeCamera(),
    DatePicker: FakeDatePicker,
    ...overrides
  };
}

/** `promptResult` is the user's answer to the prompt. `setPermission` is a change in settings. */
function createFakePermission({
  permission = "granted",
  promptResult = permission === "denied" ? "denied" : "granted"
}) {
  let status = permission;
  return {
    getPermission: async () => status,
    async requestPermission() {
      status = promptResult;
      return status;
    },
    setPermission(newStatus) {
      status = newStatus;
    }
  };
}

/** `moveTo` emits a position. */
export function createFakeLocation({
  position = { lat: TEATRO_SOLIS.lat, lng: TEATRO_SOLIS.lng },
  ...permissionOptions
} = {}) {
  const state = { position };
  const listeners = new Set();
  return {
    ...createFakePermission(permissionOptions),
    getCurrentPosition: async () => state.position,
    async watchPosition(_options, onPosition) {
      listeners.add(onPosition);
      onPosition(state.position);
      return { remove: () => listeners.delete(onPosition) };
    },
    moveTo(newPosition) {
      state.position = newPosition;
      listeners.forEach((listener) => listener(newPosition));
    }
  };
}

export function createFakeSecureStore() {
  const items = new Map();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key)
  };
}

/** Its viewfinder is ready at once, and exposes its props under the test id "viewfinder". */
export function createFakeCamera({
  takePhoto = async () => "file:///capture.jpg",
  ...permissionOptions
} = {}) {
  function Viewfinder({ ref, onReady, ...props }) {
    useImperativeHandle(ref, () => ({ takePhoto }));
    const emitReady = useEffectEvent(onReady);
    useEffect(() => void emitReady(), []);
    return <View {...props} testID="viewfinder" />;
  }
  return { ...createFakePermission(permissionOptions), Viewfinder };
}

function FakeDatePicker(props) {
  return <View {...props} testID="date-picker" />;
}

/** Exposes the map's props on an element with the test id "map". */
function FakeMapView(props) {
  return <View {...props} testID="map" />;
}

function FakeProviderMarker(props) {
  return <View {...props} testID="provider-marker" />;
}
