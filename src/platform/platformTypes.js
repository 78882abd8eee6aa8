/**
 * Everything that the app needs from a device. `index.js` injects the native implementation,
 * `dev/index.js` browser stand-ins, and tests fakes.
 *
 * @typedef {object} Platform
 * @property {Config} config
 * @property {{ now: () => Date }} clock
 * @property {Crypto} crypto
 * @property {SecureStore} secureStore
 * @property {KeyValueStorage} storage
 * @property {Network} network
 * @property {AppState} appState
 * @property {AuthSession} authSession
 * @property {Links} links
 * @property {import('axios').AxiosRequestConfig} httpOptions The axios adapter and its options.
 * @property {Files} files
 * @property {Camera} camera
 * @property {Pickers} pickers
 * @property {{ downscale: (image: LocalFile) => Promise<LocalFile> }} images Returns an upright
 *   JPEG at quality 0.7 with a long edge of at most 1600 px, never enlarged.
 * @property {Sharing} sharing
 * @property {{ signalSuccess: () => void, signalWarning: () => void }} haptics
 * @property {System} system
 * @property {import('react').ComponentType<{ uri: string, onError: () => void }>} PdfView
 * @property {import('react').ComponentType<DateTimePickerProps>} DateTimePicker
 */

/**
 * @typedef {object} Config
 * @property {string | null} apiBaseUrl The default server, without a trailing slash. Null in a
 *   build that has none, where users type `workspace@host`.
 * @property {boolean} isHttpAllowed False in a release build.
 * @property {string} appVersion
 * @property {string[]} linkPrefixes The URL prefixes that open the app.
 */

/**
 * @typedef {object} Crypto
 * @property {() => string} generateId Returns a random UUID.
 * @property {(text: string) => Promise<string>} hashSha256 Returns the digest in base64.
 */

/**
 * A key consists of letters, digits, `.`, `-` and `_`.
 *
 * @typedef {object} SecureStore
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 */

/**
 * @typedef {SecureStore & {
 *   getAllKeys: () => Promise<string[]>,
 *   multiGet: (keys: string[]) => Promise<[string, string | null][]>,
 *   multiSet: (entries: [string, string][]) => Promise<void>,
 *   multiRemove: (keys: string[]) => Promise<void>,
 * }} KeyValueStorage
 */

/**
 * @typedef {object} Network
 * @property {(listener: (isOnline: boolean) => void) => () => void} subscribe Calls `listener`
 *   with the current state and on each change. Returns the function that unsubscribes.
 */

/**
 * @typedef {object} AppState
 * @property {(listener: () => void) => () => void} subscribeToForeground
 */

/**
 * @typedef {object} Links
 * @property {() => string | null} getLaunchUrl The URL that started the app. Read it at the start.
 * @property {(listener: (url: string) => void) => () => void} subscribe
 */

/**
 * @typedef {object} AuthSession
 * @property {string} redirectUri
 * @property {(url: string) => Promise<string | null>} open Resolves with the redirect URL, or with
 *   null when the user closes the page.
 */

/**
 * @typedef {object} LocalFile
 * @property {string} uri
 * @property {string} fileName
 * @property {string} mimeType
 * @property {number} sizeBytes
 */

/**
 * A directory tree addressed by relative paths with `/` separators; `''` is its root. A file name
 * may be simplified on disk, so each file gets its own directory: `<fileKey>/<fileName>`.
 *
 * @typedef {object} FileStore
 * @property {(path: string, sourceUri: string) => Promise<string>} copyFile Returns the copy's URI.
 * @property {(path: string, bytes: Uint8Array) => Promise<string>} writeFile Returns the URI.
 * @property {(path: string, request: { url: string, headers: object, signal: AbortSignal }) => Promise<string>} downloadFile
 *   Streams the response to disk, and returns the URI. Rejects when the status is not 2xx.
 * @property {(path: string) => Promise<string | null>} findUri Null when there is no such file.
 * @property {(path: string) => Promise<void>} removeDirectory Does nothing when it is absent.
 */

/**
 * @typedef {object} Files
 * @property {FileStore} outbox Durable: attachments that wait for their upload.
 * @property {FileStore} downloads Purgeable by the system.
 * @property {(uri: string) => Promise<Uint8Array>} readFile Rejects when the file is missing.
 * @property {(file: LocalFile, fields: Record<string, string>) => Promise<unknown>} createUploadBody
 *   Returns the multipart body for axios: `fields` first, then `file`. Rejects when the file is
 *   missing. React Native percent-encodes the part's file name, so send the name in `fields` too.
 */

/**
 * @typedef {object} Camera
 * @property {() => Promise<boolean>} requestPermission
 * @property {import('react').ComponentType<{ ref: import('react').Ref<CameraHandle>,
 *   isTorchOn: boolean, onReady: () => void, onError: () => void }>} Viewfinder
 */

/** @typedef {{ takePhoto: () => Promise<LocalFile> }} CameraHandle */

/**
 * Each picker resolves with an empty array when the user cancels.
 *
 * @typedef {object} Pickers
 * @property {(options: { isMultiple: boolean }) => Promise<LocalFile[]>} pickPhotos
 * @property {(options: { isMultiple: boolean, mimeTypes?: string[] }) => Promise<LocalFile[]>} pickFiles
 */

/**
 * @typedef {object} Sharing
 * @property {(file: LocalFile) => Promise<void>} shareFile The recipient sees the name in `uri`.
 * @property {(text: string) => Promise<void>} shareText
 */

/**
 * @typedef {object} System
 * @property {() => string} getLanguageCode The device's first language, such as `pl`.
 * @property {() => string} getDeviceName As its user knows it, such as `iPhone 15`. Empty if unknown.
 * @property {() => Promise<void>} openSettings
 * @property {(url: string) => Promise<void>} openUrl For `tel:` and `mailto:`. Rejects when no app handles it.
 * @property {(appearance: 'system' | 'light' | 'dark') => void} setAppearance Themes native views.
 * @property {() => void} hideSplashScreen
 */

/**
 * Shown while mounted, in the system's colours and the language of the i18next context.
 *
 * @typedef {object} DateTimePickerProps
 * @property {'date' | 'time'} mode
 * @property {Date} value
 * @property {(value: Date) => void} onConfirm Only the part that `mode` names is meaningful.
 * @property {() => void} onCancel
 */

export {};
