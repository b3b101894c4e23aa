import { createContext, useContext } from 'react';

/**
 * Every device capability that the app uses. `index.js` passes the adapters of `native/`;
 * the preview and the tests pass fakes with the same interfaces.
 *
 * @typedef {object} Services
 * @property {BackgroundFetchService} backgroundFetch
 * @property {BrightnessService} brightness
 * @property {CameraService} camera
 * @property {ConnectivityService} connectivity
 * @property {CrashReportService} crashReports
 * @property {DeviceService} device
 * @property {HapticsService} haptics
 * @property {KeychainService} keychain
 * @property {LinkService} links
 * @property {LocationService} location
 * @property {MapService} map
 * @property {PermissionService} permissions
 * @property {PickerService} pickers
 * @property {PushService} push
 * @property {StorageService} storage
 *
 * @typedef {{ lat: number, lng: number }} Position
 * @typedef {() => void} Unsubscribe
 */

/**
 * A file on the device. `uri` suits an `Image` source, and the object itself is what
 * `FormData.append` takes, so pass it on without copying it.
 *
 * @typedef {{ uri: string, name: string, type: string, size: number | null }} LocalFile
 */

/**
 * @typedef {object} MapService
 * @property {React.ComponentType<MapViewProps>} MapView Its children are the markers.
 * @property {React.ComponentType<MarkerProps>} Marker
 * @property {React.ComponentType<DraggableMarkerProps>} DraggableMarker
 * @property {React.ComponentType<{ center: Position, radiusKm: number }>} RadiusCircle
 *
 * @typedef {{ center: Position, zoom: number }} MapCamera `zoom` counts 512-point tiles.
 *
 * @typedef {object} MapViewProps
 * @property {MapCamera} initialCamera
 * @property {React.Ref<{ moveCamera(camera: MapCamera, durationMs?: number): void }>} [ref]
 * @property {(camera: MapCamera) => void} [onCameraIdle] Called when a movement ends.
 * @property {(position: Position) => void} [onPress] Called for a tap outside every marker.
 * @property {number} [attributionOffset] Height of whatever covers the map's bottom edge.
 * @property {boolean} [isInteractive] `false` turns panning and zooming off.
 * @property {object} [style]
 *
 * @typedef {object} MarkerProps
 * @property {Position} position
 * @property {'top' | 'center' | 'bottom'} [anchor] The child's point that sits on `position`.
 * @property {boolean} [isSelected] Draws the marker above the others.
 * @property {React.ReactElement} children Handles its own presses.
 *
 * @typedef {object} DraggableMarkerProps
 * @property {Position} position
 * @property {(position: Position) => void} onDragEnd
 * @property {React.ReactElement} children Static content, anchored at its bottom.
 */

/**
 * Both components need the camera permission, and fill the size given by `style`.
 *
 * @typedef {object} CameraService
 * @property {React.ComponentType<CodeScannerProps>} CodeScanner
 * @property {React.ComponentType<PhotoCameraProps>} PhotoCamera
 *
 * @typedef {object} CodeScannerProps
 * @property {boolean} isActive
 * @property {boolean} [isTorchOn]
 * @property {(value: string) => void} onCodeScanned Called for every frame that shows a QR code.
 * @property {(error: Error) => void} [onError]
 * @property {object} [style]
 *
 * @typedef {object} PhotoCameraProps
 * @property {React.Ref<{ takePhoto(): Promise<LocalFile> }>} ref
 * @property {boolean} isActive
 * @property {'front' | 'back'} [facing]
 * @property {(error: Error) => void} [onError]
 * @property {object} [style]
 */

/**
 * Each function resolves to `null` when the user cancels.
 *
 * @typedef {object} PickerService
 * @property {React.ComponentType<DateTimePickerProps>} DateTimePicker A dialog, open while mounted.
 * @property {() => Promise<LocalFile | null>} pickImage
 * @property {(file: LocalFile, size: number) => Promise<LocalFile | null>} cropImage To a square of `size` pixels.
 * @property {() => Promise<LocalFile | null>} pickDocument
 *
 * @typedef {object} DateTimePickerProps
 * @property {'date' | 'time'} mode The other part of `value` is kept.
 * @property {string} title
 * @property {Date} value
 * @property {string} [timeZone] IANA name; the device's zone by default.
 * @property {Date} [minimumDate]
 * @property {Date} [maximumDate]
 * @property {(value: Date) => void} onConfirm
 * @property {() => void} onCancel
 */

/**
 * @typedef {'location' | 'camera' | 'notifications'} PermissionName
 * @typedef {'granted' | 'denied' | 'blocked'} PermissionStatus `denied` can still be requested;
 * `blocked` changes only in the system settings.
 *
 * @typedef {object} PermissionService
 * @property {(name: PermissionName) => Promise<PermissionStatus>} checkPermission
 * @property {(name: PermissionName) => Promise<PermissionStatus>} requestPermission
 * @property {() => Promise<void>} openSettings
 *
 * @typedef {object} LocationService
 * @property {() => Promise<Position>} getCurrentPosition Rejects without permission or a fix; never prompts.
 */

/**
 * @typedef {Record<string, string>} PushData
 * @typedef {{ id: string, title: string, body: string, data?: PushData }} PushMessage
 *
 * @typedef {object} PushService
 * @property {() => Promise<string>} registerToken Resolves to this installation's random id.
 * @property {(handler: (message: PushMessage) => void) => Unsubscribe} onMessage
 * @property {(message: PushMessage) => Promise<void>} deliverMessage Takes a message from the socket
 * or the background fetch, shows it as a system notification and calls the `onMessage` handlers.
 * @property {(id: string, date: Date, text: string, options?: { title?: string, data?: PushData }) => Promise<void>} scheduleLocal
 * Replaces a scheduled notification with the same `id`. On iOS it does nothing without permission.
 * @property {(id: string) => Promise<void>} cancelLocal
 * @property {() => Promise<string[]>} getScheduledIds
 * @property {() => Promise<void>} cancelAll Removes scheduled and displayed notifications.
 * @property {(handler: (data: PushData) => void) => Unsubscribe} onPress Also reports, once, a
 * press from before the subscription, such as the one that launched the app.
 *
 * @typedef {object} BackgroundFetchService
 * @property {(task: () => Promise<void>) => void} registerTask Replaces the earlier task. The
 * system runs it about every 15 minutes at best.
 */

/**
 * @typedef {object} KeychainService `name` selects the entry, and is `session` by default.
 * @property {(name?: string) => Promise<string | null>} getToken
 * @property {(token: string, name?: string) => Promise<void>} setToken
 * @property {(name?: string) => Promise<void>} clearToken
 *
 * @typedef {object} StorageService
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 *
 * @typedef {object} ConnectivityService
 * @property {(listener: (isOnline: boolean) => void) => Unsubscribe} subscribe Reports the current
 * state first, then each change.
 *
 * @typedef {object} DeviceService
 * @property {() => boolean} uses24HourClock
 * @property {() => string} getCurrency An ISO 4217 code.
 * @property {() => string} getAppVersion
 * @property {(appearance: 'system' | 'light' | 'dark') => void} setAppearance For system dialogs.
 *
 * @typedef {object} BrightnessService
 * @property {() => Promise<void>} maximizeBrightness
 * @property {() => Promise<void>} restoreBrightness Does nothing unless the brightness is maximized.
 *
 * @typedef {object} HapticsService
 * @property {(type: 'success' | 'warning' | 'error' | 'selection') => void} triggerFeedback
 *
 * @typedef {object} LinkService
 * @property {(url: string) => Promise<void>} openUrl Rejects when no app handles `url`.
 *
 * @typedef {object} CrashReportService
 * @property {(error: Error) => void} captureError
 * @property {(request: { method: string, route: string, status?: number }) => void} recordFailedRequest
 * `route` is a path; its query and ids are dropped.
 */

const ServicesContext = createContext(null);

/** @param {{ services: Services, children: React.ReactNode }} props */
export function ServicesProvider({ services, children }) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

/** @returns {Services} */
export function useServices() {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices was called outside <ServicesProvider>');
  }
  return services;
}
