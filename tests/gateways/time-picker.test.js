import "@/i18n";

import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { NativeTimePicker } from "@/gateways/time-picker";

jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("@/components/ui/sheet", () => ({ Sheet: "Sheet" }));

function pickTime(platform, timestamp) {
  jest.replaceProperty(Platform, "OS", platform);
  const onSelect = jest.fn();
  render(<NativeTimePicker title="Opens" initialTime="09:00" onSelect={onSelect} onClose={jest.fn()} />);
  fireEvent(screen.UNSAFE_getByType("DateTimePicker"), "valueChange", {}, new Date(timestamp));
  return onSelect;
}

it("selects the dialog's time on Android", () => {
  expect(pickTime("android", "2000-01-01T18:35:00Z")).toHaveBeenCalledWith("18:35");
});

it("selects the wheel's time on iOS when Done is pressed", () => {
  const onSelect = pickTime("ios", "2000-01-01T00:05:00Z");

  fireEvent.press(screen.getByRole("button"));

  expect(onSelect.mock.calls).toEqual([["00:05"]]);
});
