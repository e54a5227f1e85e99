import { act, renderHook } from "@testing-library/react-native";

import { configureApiClient } from "@/api/client";
import { useTicketQuery } from "@/api/queue";
import { useStaffQueueQuery } from "@/api/staff-queue";
import { QueryCacheProvider } from "@/providers/query-cache";
import { useLiveUpdatesStore } from "@/stores/live-updates";

import { FakeServer } from "../../dev/fakeServer";
import { buildTicket } from "../support/builders";

const TICKET = buildTicket();

configureApiClient("http://api.test");
jest.useFakeTimers();

async function countPollsIn30Seconds(useQueryUnderTest, routeName, liveUpdatesState) {
  const server = new FakeServer({ tickets: [TICKET] });
  useLiveUpdatesStore.setState(liveUpdatesState);
  renderHook(useQueryUnderTest, { wrapper: QueryCacheProvider });
  await act(() => jest.advanceTimersByTimeAsync(100));
  await act(() => jest.advanceTimersByTimeAsync(100));
  const initialCount = server.getRequests(routeName).length;
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  return server.getRequests(routeName).length - initialCount;
}

it.each([
  ["polls while push is unavailable", { isSocketConnected: true, isPushUnavailable: true }, 1],
  ["polls while the socket is down", { isSocketConnected: false, isPushUnavailable: false }, 1],
  ["does not poll otherwise", { isSocketConnected: true, isPushUnavailable: false }, 0],
])("a ticket %s", async (_description, state, expectedCount) => {
  const useQueryUnderTest = () => useTicketQuery(TICKET.id);

  expect(await countPollsIn30Seconds(useQueryUnderTest, "GET /queue/{ticket_id}", state)).toBe(expectedCount);
});

it("the staff queue polls while the socket is down", async () => {
  expect(await countPollsIn30Seconds(useStaffQueueQuery, "GET /staff/queue", { isSocketConnected: false })).toBe(1);
});
