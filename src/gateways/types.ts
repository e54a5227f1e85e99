import type { ComponentType } from "react";

import type { Position } from "@/lib/geo";

export type PermissionState = "granted" | "denied" | "undetermined";
type Unsubscribe = () => void;

export type ConnectivityGateway = {
  /** Calls listener with the current state, and again after each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
};

export type LocationGateway = {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  getPosition(): Promise<Position>;
};

export type TokenStorageGateway = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

export type LauncherGateway = {
  openSettings(): Promise<void>;
  openWebPage(url: string): Promise<void>;
  dialPhoneNumber(phone: string): Promise<void>;
};

export type CalendarGateway = {
  openEventForm(event: {
    title: string;
    location: string;
    notes: string;
    startDate: Date;
    endDate: Date;
  }): Promise<void>;
};

/** The picker is open while it is mounted. Times are "HH:MM". */
export type TimePickerProps = {
  title: string;
  initialTime: string;
  onSelect: (time: string) => void;
  onClose: () => void;
};

/** Everything that needs a phone. An entry point builds these and hands them to the app. */
export type Gateways = {
  calendar: CalendarGateway;
  connectivity: ConnectivityGateway;
  launcher: LauncherGateway;
  location: LocationGateway;
  tokenStorage: TokenStorageGateway;
  TimePicker: ComponentType<TimePickerProps>;
};
