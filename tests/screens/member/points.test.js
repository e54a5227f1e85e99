import { buildFacility, buildProfile, SERVER_TIME } from "../../support/builders";
import { expectText } from "../../support/interactions";
import { renderMemberApp } from "../../support/render-app";

it("shows the balance", async () => {
  await renderMemberApp("points", { profile: buildProfile({ points_balance: 1350 }) });

  await expectText("1,350");
});

it("names the facility of each entry", async () => {
  const entry = { id: "entry-1", delta: 10, reason: "visit", facility: buildFacility(), created_at: SERVER_TIME };

  await renderMemberApp("points", { pointEntries: [entry] });

  await expectText("Trattoria Luce");
});
