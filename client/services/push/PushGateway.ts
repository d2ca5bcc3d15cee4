export interface PushMessage {
  /** A second message with the same id replaces the first. */
  id: string;
  title: string;
  body: string;
  /** The path in the app that a tap opens. */
  link: string;
  /** Alerts have a channel of their own, so silencing the others leaves them audible. */
  isAlert: boolean;
  /** A reminder is of use only at its time, so without the tray it is shown in the app. */
  isReminder?: boolean;
}

export interface PushGateway {
  /** Records this device's token on the server. */
  register(token: string): Promise<void>;
  /** Returns how to stop. */
  onReceive(handler: (message: PushMessage) => void): () => void;
}

/** The system's notification area. */
export interface Tray {
  isAllowed(): Promise<boolean>;
  askPermission(): Promise<boolean>;
  show(message: PushMessage): Promise<void>;
  /** Takes one message away, if it is showing. */
  dismiss(id: string): Promise<void>;
  /** Takes all away, those that are scheduled too. */
  clear(): Promise<void>;
  /** Also reports the tap that started the app. Returns how to stop. */
  onTap(open: (link: string) => void): () => void;
}
