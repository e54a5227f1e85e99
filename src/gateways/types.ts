import type { ComponentType, ReactNode } from "react";

import type { NotificationMessage } from "@/api/generated";
import type { ThemeName } from "@/constants/theme";
import type { Position } from "@/lib/geo";
import type { MapRegion } from "@/lib/map-region";

export type PermissionState = "granted" | "denied" | "undetermined";
type Unsubscribe = () => void;

export type AppearanceGateway = {
  /** Applies to what the phone draws itself, such as keyboards and dialogs. */
  setTheme(theme: ThemeName | "system"): void;
};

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

export type MapMarker = {
  /** A map may draw content only once, so key must change when content does. */
  key: string;
  position: Position;
  zIndex: number;
  label: string;
  content: ReactNode;
  onPress?: () => void;
};

/** The map fills its parent. */
export type MapViewProps = {
  /** The map moves here whenever this is a new object. */
  cameraRegion: MapRegion;
  markers: MapMarker[];
  /** The height that controls cover at the top and at the bottom. */
  verticalPadding: number;
  onRegionChange: (region: MapRegion, isGesture: boolean) => void;
  onTileFailureChange: (hasTileFailure: boolean) => void;
  onPress?: () => void;
};

export type PushGateway = {
  /** Asks for permission if it is undecided. Returns the device's channel id, or null without permission. */
  register(): Promise<string | null>;
  onMessage(listener: (message: NotificationMessage) => void): Unsubscribe;
  permission(): Promise<PermissionState>;
};

export type NotificationTarget = Pick<NotificationMessage, "visit_kind" | "visit_id">;
export type ScheduledNotification = { title: string; body: string; delaySeconds: number; target: NotificationTarget };

export type LocalNotificationGateway = {
  /** Scheduled notifications do not appear while the app is in the foreground. */
  replaceScheduled(notifications: ScheduledNotification[]): Promise<void>;
  dismissAll(): Promise<void>;
  onTap(listener: (target: NotificationTarget) => void): Unsubscribe;
};

export type PickedPhoto = { previewUri: string; formPart: Blob };

export type PhotoPickerGateway = {
  /** Resolves to null when the user cancels. */
  pickPhoto(): Promise<PickedPhoto | null>;
};

/** Everything that needs a phone. An entry point builds these and hands them to the app. */
export type Gateways = {
  appearance: AppearanceGateway;
  calendar: CalendarGateway;
  connectivity: ConnectivityGateway;
  launcher: LauncherGateway;
  localNotifications: LocalNotificationGateway;
  location: LocationGateway;
  photoPicker: PhotoPickerGateway;
  push: PushGateway;
  tokenStorage: TokenStorageGateway;
  MapView: ComponentType<MapViewProps>;
  TimePicker: ComponentType<TimePickerProps>;
};
