/**
 * The `device` prop of App: everything that needs native code.
 *
 * @typedef {object} Device
 * @property {SecureStorage} secureStorage
 * @property {Biometrics} biometrics
 * @property {Files} files
 * @property {Images} images
 * @property {Pickers} pickers
 * @property {Permission} camera
 * @property {Notifications} notifications
 * @property {{setText: (text: string) => void}} clipboard
 * @property {() => Promise<void>} openSettings Opens this app's page in the system settings.
 * @property {(options: {socket: PushSocket}) => PushGateway} createPushGateway
 * @property {React.ComponentType<CameraViewProps>} CameraView
 * @property {React.ComponentType<PdfViewProps>} PdfView
 * @property {React.ComponentType<ImageViewProps>} ImageView
 * @property {React.ComponentType<{style?: object}>} BlurView Blurs what is behind it.
 * @property {React.ComponentType<DatePickerProps>} DatePicker
 */

/**
 * Keychain entries that never leave this device.
 *
 * @typedef {object} SecureStorage
 * @property {(name: string) => Promise<string | null>} getItem
 * @property {(name: string, value: string) => Promise<void>} setItem
 * @property {(name: string) => Promise<void>} removeItem
 */

/**
 * @typedef {object} Biometrics
 * @property {() => Promise<'faceId' | 'touchId' | 'biometrics' | 'passcode' | 'none'>} getMethod
 * @property {(promptMessage: string) => Promise<boolean>} authenticate False on cancellation or failure.
 */

/**
 * Files in one protected directory. A `fileName` is generated and relative,
 * because iOS changes the app container path on update.
 *
 * @typedef {object} Files
 * @property {() => Promise<string[]>} listFileNames
 * @property {(fileName: string) => Promise<number>} getFileSize In bytes. Rejects if the file is missing.
 * @property {(fileName: string, byteCount: number) => Promise<Uint8Array>} readFirstBytes
 * @property {(fileName: string) => Promise<void>} removeFile Resolves also if the file is missing.
 * @property {() => Promise<void>} removeAllFiles Also empties the temporary and cache directories.
 * @property {(request: UploadRequest) => Promise<{status: number, body: string}>} uploadFiles
 * @property {(request: TransferRequest) => Promise<DownloadResponse>} downloadFile
 */

/**
 * A transfer resolves for every HTTP status. It rejects on a network failure
 * and when `signal` aborts. The caller enforces its timeout through `signal`.
 *
 * @typedef {object} TransferRequest
 * @property {string} url
 * @property {Record<string, string>} headers
 * @property {(progress: {loadedBytes: number, totalBytes: number}) => void} [onProgress]
 * @property {AbortSignal} [signal]
 *
 * @typedef {{fieldName: string, fileName: string, mimeType: string}} UploadPart
 * @typedef {TransferRequest & {fields: Record<string, string>, parts: UploadPart[]}} UploadRequest
 *
 * @typedef {object} DownloadResponse
 * @property {number} status
 * @property {string | null} fileName The stored file for status 200, otherwise null.
 * @property {string} body Empty for status 200.
 */

/**
 * Every edit writes a new upright JPEG and keeps its source. Sizes and
 * rectangles are in pixels of the upright image. An unreadable source rejects.
 *
 * @typedef {object} Images
 * @property {(fileName: string) => Promise<{width: number, height: number}>} getImageSize
 * @property {(fileName: string, options?: JpegOptions) => Promise<StoredImage>} convertToJpeg Reads HEIC, PNG and JPEG.
 * @property {(fileName: string, rectangle: Rectangle, options?: JpegOptions) => Promise<StoredImage>} cropImage
 * @property {(fileName: string, degrees: 90 | 180 | 270, options?: {quality?: number}) => Promise<StoredImage>} rotateImage Clockwise.
 *
 * @typedef {object} JpegOptions
 * @property {number} [maxDimension] Limit for the longer side. An image is never enlarged.
 * @property {number} [quality] From 0 to 1.
 *
 * @typedef {{x: number, y: number, width: number, height: number}} Rectangle
 * @typedef {{fileName: string, width: number, height: number}} StoredImage
 */

/**
 * Picked files are already in the protected directory, and the caller owns
 * them. Cancellation resolves to an empty array.
 *
 * @typedef {object} Pickers
 * @property {() => Promise<PickedFile[]>} pickPhotos
 * @property {() => Promise<PickedFile[]>} pickFiles
 *
 * @typedef {{fileName: string, originalName: string | null}} PickedFile
 */

/**
 * @typedef {'granted' | 'denied' | 'undetermined'} PermissionStatus
 *
 * @typedef {object} Permission
 * @property {() => Promise<PermissionStatus>} getPermission Android reports notifications as 'denied' until the first prompt.
 * @property {() => Promise<PermissionStatus>} requestPermission Prompts if the system still allows it.
 */

/**
 * @typedef {Permission & NotificationMethods} Notifications
 *
 * @typedef {object} NotificationMethods
 * @property {(notification: LocalNotification) => Promise<void>} show Replaces a notification with the same `id`.
 * @property {(id: string) => Promise<void>} cancel
 * @property {() => Promise<void>} cancelAll Also clears the badge.
 * @property {(count: number) => Promise<void>} setBadgeCount
 * @property {(listener: (data: object) => void) => () => void} onPress Also delivers a press that preceded the subscription.
 *
 * @typedef {object} LocalNotification
 * @property {string} id
 * @property {string} title
 * @property {string} [body]
 * @property {object} [data] JSON-serializable.
 */

/**
 * @typedef {{title: string, referralId: string, messageId?: string | null}} PushPayload
 * @typedef {{subscribe: (frameType: string, listener: (frame: object) => void) => () => void}} PushSocket
 *
 * @typedef {object} PushGateway
 * @property {(token: string) => Promise<void>} register
 * @property {() => Promise<void>} unregister
 * @property {(listener: (payload: PushPayload) => void) => () => void} onMessage
 */

/**
 * Needs the camera permission.
 *
 * @typedef {object} CameraViewProps
 * @property {React.Ref<{capturePhoto: () => Promise<string>}>} ref `capturePhoto` resolves to the `fileName` of a full-size JPEG.
 * @property {boolean} isActive
 * @property {boolean} isTorchOn
 * @property {(capabilities: {hasTorch: boolean}) => void} onReady
 * @property {(error: Error) => void} onError
 * @property {object} [style]
 */

/**
 * Swiping, pinching and double-tapping are built in. Page numbers start at 1.
 *
 * @typedef {object} PdfViewProps
 * @property {React.Ref<{goToPage: (pageNumber: number) => void}>} [ref]
 * @property {string} fileName
 * @property {string} [password] A new value loads the file again.
 * @property {number} [zoom] From 1 (whole page) to 4. Applied when it changes.
 * @property {(document: {pageCount: number}) => void} onLoad
 * @property {(pageNumber: number) => void} onPageChange
 * @property {(error: {kind: 'password' | 'corrupt'}) => void} onError
 * @property {object} [style]
 */

/**
 * Shows an image without adding it to an image cache. Takes `fileName` or `bytes`.
 *
 * @typedef {object} ImageViewProps
 * @property {string} [fileName]
 * @property {ArrayBuffer} [bytes] An encoded JPEG or PNG.
 * @property {'contain' | 'cover'} [resizeMode]
 * @property {string} [accessibilityLabel]
 * @property {(error: Error) => void} [onError]
 * @property {object} [style]
 */

/**
 * Visible while mounted: an inline calendar on iOS, a dialog on Android.
 * Unmount it in `onChange` and `onDismiss`. Dates are `YYYY-MM-DD`.
 *
 * @typedef {object} DatePickerProps
 * @property {string | null} value
 * @property {string | null} [minimumDate]
 * @property {string | null} [maximumDate]
 * @property {string} accessibilityLabel
 * @property {(date: string) => void} onChange
 * @property {() => void} onDismiss
 */

export {};
