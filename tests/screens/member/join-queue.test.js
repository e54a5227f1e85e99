import { createFakePush } from "../../../dev/fakePush";
import { buildTicket, FACILITY_ID } from "../../support/builders";
import { expectText, pressButton } from "../../support/interactions";
import { renderMemberApp } from "../../support/render-app";

function renderJoinQueue(options) {
  return renderMemberApp(`facilities/${FACILITY_ID}/queue`, options);
}

it("shows the current wait before joining", async () => {
  await renderJoinQueue();

  await expectText("4 waiting · around 10:20");
});

it("opens the ticket after joining", async () => {
  await renderJoinQueue();
  await pressButton("Increase Party size");

  await pressButton("Join queue");

  await expectText("2 people · joined 10:00");
});

it("asks for the notification permission at the first join", async () => {
  const push = createFakePush("undetermined");
  await renderJoinQueue({ gateways: { push } });
  expect(await push.permission()).toBe("undetermined");

  await pressButton("Join queue");

  expect(await push.permission()).toBe("granted");
});

it.each([
  ["feature_off", "This facility no longer accepts this right now"],
  ["facility_closed", "This facility is closed right now"],
  ["duplicate_ticket", "You're already in this line"],
  ["ticket_limit_reached", "You already have 3 tickets"],
])("explains the refusal %s", async (errorCode, expectedText) => {
  const { server } = await renderJoinQueue();
  server.failNextRequest("POST /queue/join", errorCode);

  await pressButton("Join queue");

  await expectText(expectedText);
});

it("leads to the ticket that the member already holds", async () => {
  await renderJoinQueue({ tickets: [buildTicket()] });

  await pressButton("View your ticket");

  await expectText("Your number");
});
