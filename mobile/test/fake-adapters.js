import { useEffect, useEffectEvent, useImperativeHandle } from "react";
import { View } from "react-native";

import { registerBackgroundServices } from "@/background-services";

import { TEATRO_SOLIS } from "./factories";

/**
 * Creates the adapters and registers them, as an entry point does when the process starts.
 *
 * @returns {import("@/adapters").Adapters}
 */
export function createFakeAdapters(overrides = {}) {
  const adapters = {
    map: { MapView: FakeMapView, ProviderMarker: FakeProviderMarker },
    location: createFakeLocation(),
    pushGateway: createFakePushGateway(),
    secureStore: createFakeSecureStore(),
    uploadFile: jest.fn(async () => ({ status: 201, body: '{"url": "/files/uploaded"}' })),
    photoStore: {
      savePhoto: jest.fn((uri) => uri),
      deletePhoto: jest.fn(),
      deleteAllPhotos: jest.fn()
    },
    camera: createFakeCamera(),
    DatePicker: FakeDatePicker,
    ...overrides
  };
  registerBackgroundServices(adapters);
  return adapters;
}

/** `promptResult` is the user's answer to the prompt. `setPermission` is a change in settings. */
function createFakePermission({
  permission = "granted",
  promptResult = permission === "undetermined" ? "granted" : permission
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

/** `isUpdating: true` stands for updates that an earlier process started. */
export function createFakeLocation({
  position = { lat: TEATRO_SOLIS.lat, lng: TEATRO_SOLIS.lng },
  isUpdating = false,
  ...permissionOptions
} = {}) {
  const location = {
    ...createFakePermission(permissionOptions),
    position,
    isUpdating,
    getCurrentPosition: async () => location.position,
    defineTask(onFixes) {
      location.runTask = onFixes;
    },
    async startUpdates() {
      location.isUpdating = true;
      location.moveTo(location.position);
    },
    async stopUpdates() {
      location.isUpdating = false;
    },
    /** Emits a fix while updates run, and resolves when the task has finished. */
    async moveTo(newPosition) {
      location.position = newPosition;
      if (location.isUpdating) await location.runTask([{ ...newPosition, timestamp: Date.now() }]);
    }
  };
  return location;
}

/** `payloads` holds the current notifications by id. `launchPath` is a press on a cold start. */
export function createFakePushGateway({ launchPath, ...permissionOptions } = {}) {
  const payloads = new Map();
  const pushGateway = {
    ...createFakePermission(permissionOptions),
    payloads,
    register: jest.fn(() => pushGateway.getPermission()),
    unregister: async () => payloads.clear(),
    send: jest.fn(async (_userId, payload) => void payloads.set(payload.id, payload)),
    cancel: async (id) => void payloads.delete(id),
    listScheduledIds: async () => [...payloads.keys()].filter((id) => payloads.get(id).showAt),
    subscribeToPress(listener) {
      pushGateway.emitPress = listener;
      if (launchPath) listener(launchPath);
      return () => {};
    }
  };
  return pushGateway;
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
