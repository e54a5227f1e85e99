import type { NotificationMessage, RegisterDeviceMessage, SocketProtocol, VisitKind } from "@/api/generated";
import { createEmitter } from "@/lib/emitter";
import { getAccessToken } from "@/stores/session";

// Two missed heartbeats, plus a margin. Android does not report a half-open socket.
const HEARTBEAT_TIMEOUT_MS = 45_000;
const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

export type SocketStatus = "connected" | "disconnected" | "unauthorized";
type Device = Omit<RegisterDeviceMessage, "type">;

/** The device's one WebSocket. Between open() and close() it reconnects by itself. */
export class EventSocket {
  readonly statuses = createEmitter<SocketStatus>();
  readonly changes = createEmitter<VisitKind>();
  /** A notification is acknowledged once every listener's result has resolved. */
  readonly notifications = createEmitter<NotificationMessage>();

  private socket?: WebSocket;
  private timer?: ReturnType<typeof setTimeout>;
  private device?: Device;
  private isReady = false;
  private failureCount = 0;

  constructor(private readonly createSocket: () => WebSocket) {}

  /** Replaces the current connection, if there is one. */
  open() {
    this.close();
    const socket = this.createSocket();
    socket.onopen = () => this.sendMessage({ type: "authenticate", access_token: getAccessToken() ?? "" });
    socket.onmessage = ({ data }) => this.handleMessage(JSON.parse(data));
    socket.onclose = ({ code }) => this.scheduleReconnection(code);
    this.socket = socket;
    this.restartHeartbeatTimer();
  }

  close() {
    clearTimeout(this.timer);
    if (this.socket) {
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
    }
    this.socket = undefined;
    this.isReady = false;
    this.statuses.emitValue("disconnected");
  }

  /** The server sends notifications only to a socket with a device. */
  setDevice(device: Device | undefined) {
    this.device = device;
    if (device && this.isReady) this.sendMessage({ type: "register_device", ...device });
  }

  private sendMessage(message: SocketProtocol["client_message"]) {
    this.socket?.send(JSON.stringify(message));
  }

  private restartHeartbeatTimer() {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.scheduleReconnection(), HEARTBEAT_TIMEOUT_MS);
  }

  private scheduleReconnection(closeCode?: number) {
    // A socket that was ready may have lost its token to this device's own password change, so it tries once more.
    const isRefused = closeCode === UNAUTHORIZED_CLOSE_CODE && !this.isReady;
    this.close();
    const delayMs = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** this.failureCount, MAX_RECONNECT_DELAY_MS);
    this.failureCount += 1;
    // The random factor spreads out the reconnections after a server restart.
    this.timer = setTimeout(() => this.open(), delayMs * (1 + Math.random() / 2));
    if (isRefused) this.statuses.emitValue("unauthorized");
  }

  private handleMessage(message: SocketProtocol["server_message"]) {
    this.restartHeartbeatTimer();
    if (message.type === "ready") {
      this.isReady = true;
      this.failureCount = 0;
      this.setDevice(this.device);
      this.statuses.emitValue("connected");
    }
    if (message.type === "change") this.changes.emitValue(message.visit_kind);
    if (message.type === "notification") void this.deliverNotification(message);
  }

  private async deliverNotification(message: NotificationMessage) {
    const results = await Promise.allSettled(this.notifications.emitValue(message));
    // Without an acknowledgement, the server sends the notification again on the next connection.
    if (this.isReady && results.every(({ status }) => status === "fulfilled")) {
      this.sendMessage({ type: "acknowledge", notification_id: message.id });
    }
  }
}

export function createEventSocket(apiUrl: string): EventSocket {
  return new EventSocket(() => new WebSocket(`${apiUrl.replace(/^http/, "ws")}/events`));
}
