import { createContext, use } from "react";

/**
 * @typedef {object} Position
 * @property {number} lat
 * @property {number} lng
 *
 * @typedef {"undetermined" | "granted" | "denied"} PermissionStatus
 *
 * @typedef {object} LocationAdapter
 * @property {() => Promise<PermissionStatus>} getPermission Never prompts.
 * @property {() => Promise<PermissionStatus>} requestPermission
 * @property {() => Promise<Position>} getCurrentPosition Rejects when no fix is available.
 * @property {(options: { intervalMs: number }, onPosition: (position: Position) => void)
 *   => Promise<{ remove: () => void }>} watchPosition
 *   Calls `onPosition` about every `intervalMs` or more often, also while stationary.
 *
 * @typedef {object} SecureStoreAdapter Each method can reject while the phone is locked.
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} deleteItem
 *
 * @typedef {object} UploadOptions
 * @property {string} url
 * @property {string} fileUri A local image, sent as the multipart field `file`.
 * @property {Record<string, string>} fields
 * @property {Record<string, string>} headers
 * @property {AbortSignal} signal
 * @property {(fraction: number) => void} onProgress
 *
 * @callback UploadFileAdapter Resolves for every HTTP status, and rejects without a response.
 * @param {UploadOptions} options
 * @returns {Promise<{ status: number, body: string }>}
 */

/**
 * @typedef {object} CameraAdapter The in-app camera, for the face capture and for documents.
 * @property {() => Promise<PermissionStatus>} getPermission Never prompts.
 * @property {() => Promise<PermissionStatus>} requestPermission
 * @property {React.ComponentType<ViewfinderProps>} Viewfinder Needs the permission.
 *
 * @typedef {object} ViewfinderProps
 * @property {React.Ref<{ takePhoto: () => Promise<string> }>} ref
 *   `takePhoto` resolves to the URI of a local image. Call it only after `onReady`.
 * @property {"front" | "back"} facing
 * @property {() => void} onReady
 * @property {() => void} onError The camera could not start.
 * @property {import("react-native").ViewStyle} style
 *
 * @typedef {object} DatePickerProps The picker is modal, and open while it is mounted.
 * @property {"date" | "datetime"} mode
 * @property {string} title
 * @property {Date} value The initial selection.
 * @property {Date} [minimumDate] Android applies the bounds to the day, not to the time of day.
 * @property {Date} [maximumDate]
 * @property {(date: Date) => void} onConfirm
 * @property {() => void} onCancel
 */

/**
 * The modules that a browser or a test cannot run. Each entry point passes its own to `App`.
 *
 * @typedef {object} Adapters
 * @property {{ MapView: React.ComponentType, ProviderMarker: React.ComponentType }} map
 *   Their props are documented in components/map/map-contract.js.
 * @property {LocationAdapter} location
 * @property {SecureStoreAdapter} secureStore
 * @property {UploadFileAdapter} uploadFile
 * @property {CameraAdapter} camera
 * @property {React.ComponentType<DatePickerProps>} DatePicker
 */

export const AdaptersContext = createContext(null);

/** @returns {Adapters} */
export function useAdapters() {
  return use(AdaptersContext);
}
