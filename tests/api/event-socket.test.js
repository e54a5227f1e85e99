import { EventSocket } from "@/api/event-socket";
import { startSession } from "@/stores/session";

import { FakeSocket } from "../../dev/fakeServer/socket";
import { buildProfile } from "../support/builders";

const NOTIFICATION = { type: "notification", id: "notification-1" };

let sockets;
let eventSocket;

beforeEach(() => {
  jest.useFakeTimers();
  startSession({ access_token: "token", profile: buildProfile() });
  sockets = [];
  eventSocket = new EventSocket(() => {
    sockets.push(new FakeSocket());
    return sockets.at(-1);
  });
  eventSocket.open();
  sockets[0].acceptConnection();
});

afterEach(() => eventSocket.close());

it("sends the token as its first message", () => {
  expect(sockets[0].sentMessages).toEqual([{ type: "authenticate", access_token: "token" }]);
});

it("reconnects after the connection drops", () => {
  sockets[0].dropConnection();

  jest.advanceTimersByTime(1500);

  expect(sockets).toHaveLength(2);
});

it("waits longer after a second failure", () => {
  sockets[0].dropConnection();
  jest.advanceTimersByTime(1500);
  sockets[1].dropConnection();

  jest.advanceTimersByTime(1500);

  expect(sockets).toHaveLength(2);
});

it("reconnects after two missed heartbeats", () => {
  jest.advanceTimersByTime(47_000);

  expect(sockets.map((socket) => socket.isClosed)).toEqual([true, false]);
});

it("stays connected while heartbeats arrive", () => {
  jest.advanceTimersByTime(40_000);
  sockets[0].receiveMessage({ type: "heartbeat" });
  jest.advanceTimersByTime(40_000);

  expect(sockets).toHaveLength(1);
});

it("does not reconnect after close", () => {
  sockets[0].dropConnection();

  eventSocket.close();
  jest.advanceTimersByTime(120_000);

  expect(sockets).toHaveLength(1);
});

it("acknowledges a notification that was presented", async () => {
  eventSocket.notifications.addListener(() => Promise.resolve());

  sockets[0].receiveMessage(NOTIFICATION);
  await jest.advanceTimersByTimeAsync(0);

  expect(sockets[0].sentMessages.at(-1)).toEqual({ type: "acknowledge", notification_id: NOTIFICATION.id });
});

it("does not acknowledge a notification that could not be presented", async () => {
  eventSocket.notifications.addListener(() => Promise.reject(new Error("Presentation failed")));

  sockets[0].receiveMessage(NOTIFICATION);
  await jest.advanceTimersByTimeAsync(0);

  expect(sockets[0].sentMessages.at(-1).type).toBe("authenticate");
});
