export interface PushDevice {
  userId: string;
  /** The phone's own FCM or APNs token. */
  token: string;
  platform: string;
}

export interface PushPayload {
  title: string;
  body: string;
  /** A deep-link path such as `receipt/ID`. The app reads FCM's `data.link`, and APNs' `body.link`. */
  link: string;
}

export interface PushSender {
  /** A token has one user: registering it again takes it from the last one. */
  register(device: PushDevice): Promise<void>;
  /** An unknown token is no error. */
  unregister(token: string): Promise<void>;
  /** Reaches each of the user's devices. A user with none is no error. */
  send(userId: string, payload: PushPayload): Promise<void>;
}
