import type { SocketProtocol } from "@/api/generated";

/** The part of WebSocket that EventSocket uses. A test plays the server's side. */
export class FakeSocket {
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  readonly sentMessages: SocketProtocol["client_message"][] = [];
  isClosed = false;

  send(data: string) {
    this.sentMessages.push(JSON.parse(data));
  }

  close() {
    this.isClosed = true;
  }

  acceptConnection() {
    this.onopen?.();
    this.receiveMessage({ type: "ready" });
  }

  receiveMessage(message: SocketProtocol["server_message"]) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  dropConnection(code = 1006) {
    this.onclose?.({ code });
  }
}
