import { View } from "react-native";

import { TEATRO_SOLIS } from "./factories";

/** @returns {import("@/adapters").Adapters} */
export function createFakeAdapters(overrides = {}) {
  return {
    map: { MapView: FakeMapView, ProviderMarker: FakeProviderMarker },
    location: createFakeLocation(),
    secureStore: createFakeSecureStore(),
    uploadFile: jest.fn(async () => ({ status: 201, body: '{"url": "/files/uploaded"}' })),
    ...overrides
  };
}

/** `promptResult` is the user's answer to the permission prompt. `moveTo` emits a position. */
export function createFakeLocation({
  permission = "granted",
  promptResult = permission === "denied" ? "denied" : "granted",
  position = { lat: TEATRO_SOLIS.lat, lng: TEATRO_SOLIS.lng }
} = {}) {
  const state = { permission, position };
  const listeners = new Set();
  return {
    getPermission: async () => state.permission,
    async requestPermission() {
      state.permission = promptResult;
      return promptResult;
    },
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

/** Exposes the map's props on an element with the test id "map". */
function FakeMapView(props) {
  return <View {...props} testID="map" />;
}

function FakeProviderMarker(props) {
  return <View {...props} testID="provider-marker" />;
}
