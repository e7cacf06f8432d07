import { createContext, use } from "react";

/**
 * @typedef {object} Position
 * @property {number} lat
 * @property {number} lng
 *
 * @typedef {"undetermined" | "granted" | "denied"} PermissionStatus
 *
 * @typedef {PermissionStatus | "approximate" | "servicesOff"} LocationStatus
 *   "granted" means that precise positions are available.
 *
 * @typedef {Position & { timestamp: number }} Fix
 *
 * @typedef {object} LocationAdapter
 * @property {() => Promise<LocationStatus>} getPermission Never prompts.
 * @property {() => Promise<LocationStatus>} requestPermission
 * @property {() => Promise<Position>} getCurrentPosition Rejects when no fix is available.
 * @property {(onFixes: (fixes: Fix[]) => Promise<void>) => void} defineTask
 *   Sets the receiver of updates. It gets one or more fixes, oldest first.
 * @property {(options: { intervalMs: number }) => Promise<void>} startUpdates
 *   Runs the task about every `intervalMs` or more often, also in the background.
 * @property {() => Promise<void>} stopUpdates
 *
 * @typedef {object} PhotoStoreAdapter Keeps photos outside the cache, which the system can purge.
 * @property {(uri: string) => string} savePhoto Returns the URI of the copy.
 * @property {(uri: string) => void} deletePhoto
 * @property {() => void} deleteAllPhotos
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
 * @typedef {object} PushPayload
 * @property {string} id A payload replaces the notification that has the same id.
 * @property {"requests" | "offers" | "jobs" | "messages"} channel
 * @property {string} title
 * @property {string} body
 * @property {string} path The screen that a press opens.
 * @property {number} [showAt] Schedules it for this time on the device clock, in epoch ms.
 *
 * @typedef {object} PushGateway
 * @property {(token: string) => Promise<PermissionStatus>} register Binds the gateway to a user.
 *   Delivery is local, so the user's id serves as `token`. Never prompts.
 * @property {(userId: string, payload: PushPayload) => Promise<void>} send
 *   Shows `payload` if `userId` is the registered user.
 * @property {() => Promise<void>} unregister Also removes every notification.
 * @property {(id: string) => Promise<void>} cancel Removes a shown or scheduled notification.
 * @property {() => Promise<string[]>} listScheduledIds
 * @property {(listener: (path: string) => void) => () => void} subscribeToPress
 *   Takes one listener, which also receives the press that launched the app.
 * @property {() => Promise<PermissionStatus>} getPermission Never prompts.
 * @property {() => Promise<PermissionStatus>} requestPermission
 */

/**
 * The modules that a browser or a test cannot run. Each entry point passes its own to `App`.
 *
 * @typedef {object} Adapters
 * @property {{ MapView: React.ComponentType, ProviderMarker: React.ComponentType }} map
 *   Their props are documented in components/map/map-contract.js.
 * @property {LocationAdapter} location
 * @property {PushGateway} pushGateway
 * @property {SecureStoreAdapter} secureStore
 * @property {PhotoStoreAdapter} photoStore
 * @property {UploadFileAdapter} uploadFile
 * @property {CameraAdapter} camera
 * @property {React.ComponentType<DatePickerProps>} DatePicker
 */

export const AdaptersContext = createContext(null);

/** @returns {Adapters} */
export function useAdapters() {
  return use(AdaptersContext);
}
