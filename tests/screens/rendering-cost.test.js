import { screen } from "@testing-library/react-native";

import { FacilityPhoto } from "@/components/facility/facility-photo";

import { buildMenuItem, FACILITY_ID } from "../support/builders";
import { pressButton } from "../support/interactions";
import { renderMemberApp } from "../support/render-app";

// Each menu row has one photo, so its render count is the rows'.
jest.mock("@/components/facility/facility-photo", () => ({ FacilityPhoto: jest.fn() }));

beforeEach(async () => {
  const menuItems = Array.from({ length: 500 }, (_, index) => buildMenuItem({ name: `Bento ${index}` }));
  await renderMemberApp(`facilities/${FACILITY_ID}/takeout`, { menuItems });
  await pressButton("Add: Bento 0");
});

it("mounts only the rows near the screen of a 500-row list", () => {
  expect(screen.getAllByText(/^Bento/).length).toBeLessThan(30);
});

it("renders no row again after a stepper tap", async () => {
  FacilityPhoto.mockClear();

  await pressButton("Increase Bento 0");

  expect(FacilityPhoto).not.toHaveBeenCalled();
});
