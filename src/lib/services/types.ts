import type { Billing } from './billing';
import type { Reminders } from './reminders';

export interface Socket {
  close(): void;
}

export interface SocketListeners {
  onOpen(): void;
  onMessage(data: string): void;
  onClose(): void;
}

export interface ApiTransport {
  /** The server's origin, without a trailing slash. */
  baseUrl: string;
  fetch(request: Request, init: { signal: AbortSignal }): Promise<Response>;
  openSocket(url: string, listeners: SocketListeners): Socket;
}

export interface Connectivity {
  isOnline: () => boolean;
  /** Returns the function that unsubscribes `listener`. */
  subscribe: (listener: () => void) => () => void;
}

export interface TokenStore {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

export interface AuthBrowser {
  redirectUri: string;
  /** Returns the redirect's query parameters, or null when the learner closed the browser. */
  prompt(authorizationUrl: string, state: string): Promise<Record<string, string> | null>;
}

export type SqlValue = string | number | null;

/** The subset of expo-sqlite's database that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

export interface RecordedClip {
  /** Playable by `Player`. */
  uri: string;
  /** The part to append to a `FormData`. */
  file: Blob;
  /** Deletes the recording from the device. */
  release(): void;
}

export interface Recorder {
  start(): Promise<void>;
  stop(): Promise<RecordedClip>;
  /** Returns the input level from 0 to 1. */
  getInputLevel(): number;
}

export interface MicrophonePermission {
  isGranted(): Promise<boolean>;
  /** Shows the system prompt when the system still allows it, and returns whether it is granted. */
  request(): Promise<boolean>;
}

export interface Player {
  /** Stops the current audio and plays `uri`. Resolves when playback ends or is stopped. */
  play(uri: string, rate: number): Promise<void>;
  stop(): void;
}

export interface AudioCache {
  /** Returns a playable URI, or null when `key` is not cached. */
  getUri(key: string): Promise<string | null>;
  /** Stores a complete M4A file atomically and returns its playable URI. */
  store(key: string, bytes: Uint8Array<ArrayBuffer>): Promise<string>;
  listKeys(): Promise<string[]>;
  getSizeInBytes(): Promise<number>;
  clear(): Promise<void>;
}

export interface CsvFile {
  name: string;
  text: string;
}

/** Everything that differs between a phone, the browser preview and tests. */
export interface PlatformServices {
  transport: ApiTransport;
  connectivity: Connectivity;
  tokenStore: TokenStore;
  authBrowser: AuthBrowser;
  openDatabase: () => Promise<SqlConnection>;
  /** Returns the JSON text of a file written by the content build. */
  readContent: (name: string) => Promise<string>;
  microphonePermission: MicrophonePermission;
  /** A hook, because expo-audio ties a recorder's native resources to a component. */
  useRecorder: () => Recorder;
  player: Player;
  audioCache: AudioCache;
  openSystemSettings: () => Promise<void>;
  /** Opens the system's share sheet with `file`. */
  shareCsvFile: (file: CsvFile) => Promise<void>;
  reminders: Reminders;
  billing: Billing;
}
