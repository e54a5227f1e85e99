import type {
  ClaimRead,
  FacilityDetail,
  MenuItemRead,
  OrderRead,
  ProfileRead,
  ReservationRead,
  SlotRead,
  StaffCouponRead,
  StaffReservationRead,
  StaffTicketRead,
  TicketRead,
} from "@/api/generated";

/** Converts "2027-01-14 10:00" in Japan to a timestamp. */
export function buildTimestamp(japanTime: string): string {
  return new Date(`${japanTime.replace(" ", "T")}:00+09:00`).toISOString();
}

/** The fake server's clock, a Thursday. The app adopts it from the Date header. */
export const SERVER_TIME = buildTimestamp("2027-01-14 10:00");
export const FACILITY_ID = "facility-1";

let lastIdNumber = 0;

export function generateId(): string {
  lastIdNumber += 1;
  return `id-${lastIdNumber}`;
}

function subtractOneHour(timestamp: string): string {
  return new Date(Date.parse(timestamp) - 3_600_000).toISOString();
}

export function buildProfile(overrides?: Partial<ProfileRead>): ProfileRead {
  return {
    id: generateId(),
    role: "member",
    facility_id: null,
    email: "member@example.com",
    is_email_verified: true,
    display_name: "Aoi",
    phone: null,
    language: "en",
    points_balance: 0,
    notify_queue: true,
    notify_reservation: true,
    created_at: SERVER_TIME,
    ...overrides,
  };
}

export function buildFacility(overrides?: Partial<FacilityDetail>): FacilityDetail {
  return {
    id: FACILITY_ID,
    name: "Trattoria Luce",
    name_kana: "",
    description: "",
    category: "restaurant",
    address: "1-8 Jinnan, Shibuya",
    lat: 35.66,
    lng: 139.7,
    phone: "03-0000-0100",
    photos: [],
    rating_avg: 4.5,
    rating_count: 12,
    queue_enabled: true,
    queue_paused: false,
    reserve_enabled: true,
    takeout_enabled: true,
    auto_confirm: true,
    avg_service_minutes: 5,
    is_open: true,
    closes_at: null,
    next_opens_at: null,
    next_slot_at: null,
    waiting_count: 4,
    estimated_wait_minutes: 20,
    hours: { weekly: {} },
    week_hours: [],
    ...overrides,
  };
}

export function buildMenuItem(overrides?: Partial<MenuItemRead>): MenuItemRead {
  return {
    id: generateId(),
    facility_id: FACILITY_ID,
    name: "Pasta lunch",
    price_yen: 1600,
    available: true,
    photo: null,
    ...overrides,
  };
}

export function buildSlot(japanTime: string, overrides: Partial<SlotRead> = {}): SlotRead {
  const { capacity = 4, booked = 0 } = overrides;
  return {
    id: generateId(),
    facility_id: FACILITY_ID,
    starts_at: buildTimestamp(japanTime),
    capacity,
    booked,
    remaining_capacity: capacity - booked,
    is_limited: false,
    is_closed: false,
    has_started: false,
    cancel_deadline: subtractOneHour(buildTimestamp(japanTime)),
    is_cancel_window_open: true,
    ...overrides,
  };
}

export function buildVisitFields() {
  return {
    id: generateId(),
    facility_id: FACILITY_ID,
    facility: buildFacility(),
    user_id: generateId(),
    note: "",
    created_at: SERVER_TIME,
    is_upcoming: true,
    can_cancel: true,
    can_rate: false,
    rating_stars: null,
  };
}

export function buildReservation(overrides: Partial<ReservationRead> = {}): ReservationRead {
  const { starts_at = buildTimestamp("2027-01-16 18:30") } = overrides;
  return {
    ...buildVisitFields(),
    kind: "reservation",
    slot_id: generateId(),
    starts_at,
    party_size: 2,
    status: "confirmed",
    code: "K7M4QX",
    menu_item_id: null,
    menu_item_name: null,
    cancel_deadline: subtractOneHour(starts_at),
    ...overrides,
  };
}

export function buildCompletedReservation(overrides?: Partial<ReservationRead>): ReservationRead {
  const starts_at = buildTimestamp("2027-01-13 15:00");
  return buildReservation({
    starts_at,
    status: "completed",
    is_upcoming: false,
    can_cancel: false,
    can_rate: true,
    ...overrides,
  });
}

export function buildStaffReservation(slot: SlotRead, overrides?: Partial<StaffReservationRead>): StaffReservationRead {
  return {
    ...buildReservation({ slot_id: slot.id, starts_at: slot.starts_at }),
    contact_name: "Yui",
    contact_phone: "090-0000-0001",
    is_phone_reservation: false,
    can_confirm: false,
    can_complete: false,
    can_mark_no_show: false,
    ...overrides,
  };
}

export function buildTicket(overrides?: Partial<TicketRead>): TicketRead {
  return {
    ...buildVisitFields(),
    kind: "ticket",
    ticket_date: "2027-01-14",
    number: 24,
    party_size: 2,
    status: "waiting",
    is_expired: false,
    people_ahead: 4,
    estimated_wait_minutes: 20,
    estimated_approaching_at: buildTimestamp("2027-01-14 10:05"),
    approaching_at: null,
    called_at: null,
    arrival_deadline: null,
    finished_at: null,
    ...overrides,
  };
}

export function buildStaffTicket(overrides?: Partial<StaffTicketRead>): StaffTicketRead {
  return { ...buildTicket(), contact_name: "Mei", contact_phone: null, is_walk_in: false, ...overrides };
}

export function buildOrder(overrides?: Partial<OrderRead>): OrderRead {
  return {
    ...buildVisitFields(),
    kind: "order",
    items: [{ menu_item_id: generateId(), qty: 2, name: "Pasta lunch", price_yen: 1600 }],
    total_yen: 3200,
    pickup_at: buildTimestamp("2027-01-14 12:45"),
    status: "placed",
    code: "P3X8TD",
    ...overrides,
  };
}

export function buildCoupon(overrides?: Partial<StaffCouponRead>): StaffCouponRead {
  return {
    id: generateId(),
    facility_id: FACILITY_ID,
    facility: buildFacility(),
    genre: "restaurant",
    title: "With any course",
    discount_text: "Free dessert",
    valid_until: "2027-01-31",
    max_uses: null,
    points_cost: 0,
    is_ended: false,
    is_expired: false,
    is_fully_claimed: false,
    claim: null,
    claim_count: 0,
    used_count: 0,
    ...overrides,
  };
}

export function buildClaim(overrides?: Partial<ClaimRead>): ClaimRead {
  return {
    user_id: generateId(),
    coupon_id: generateId(),
    code: "W9C2HB",
    claimed_at: SERVER_TIME,
    used_at: null,
    ...overrides,
  };
}
