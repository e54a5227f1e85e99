"""Random sequences of member and staff operations must keep capacity and points consistent."""

import asyncio

from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from hypothesis.stateful import Bundle, RuleBasedStateMachine, invariant, multiple, rule, run_state_machine_as_test

from dev.invariants import list_broken_invariants
from tests.support.clock import START_TIME
from tests.support.points import post_rating
from tests.support.reservations import post_cancellation, post_reschedule, post_reservation, post_staff_action

SLOT_TIMES = ["10:30", "11:30", "12:00"]
SETTINGS = hypothesis_settings(
    max_examples=15, stateful_step_count=25, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
slot_indexes = st.integers(0, len(SLOT_TIMES) - 1)
party_sizes = st.integers(1, 3)


class ReservationMachine(RuleBasedStateMachine):
    reservations = Bundle("reservations")

    def __init__(self, factory, event_loop):
        super().__init__()
        self.event_loop = event_loop
        self.context = factory.context
        self.context.clock.now = START_TIME
        facility = self.run_coroutine(factory.create_facility())
        self.slots = [self.run_coroutine(factory.create_slot(facility, f"2027-01-07 {time}")) for time in SLOT_TIMES]
        self.staff_client = self.run_coroutine(factory.create_staff_client(facility))
        self.member_clients = self.run_coroutine(factory.create_member_clients(3))

    def run_coroutine(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.event_loop).result()

    def send_request(self, request):
        response = self.run_coroutine(request)
        assert response.status_code in (200, 409), response.text
        return response

    def get_owner_client(self, reservation):
        return next(client for client in self.member_clients if str(client.profile.id) == reservation["user_id"])

    @rule(target=reservations, member_index=st.integers(0, 2), slot_index=slot_indexes, party_size=party_sizes)
    def reserve_slot(self, member_index, slot_index, party_size):
        response = self.send_request(
            post_reservation(self.member_clients[member_index], self.slots[slot_index], party_size)
        )
        return response.json() if response.is_success else multiple()

    @rule(reservation=reservations, slot_index=slot_indexes, party_size=party_sizes, is_staff=st.booleans())
    def reschedule_reservation(self, reservation, slot_index, party_size, is_staff):
        client = self.staff_client if is_staff else self.get_owner_client(reservation)
        self.send_request(post_reschedule(client, reservation, self.slots[slot_index], party_size))

    @rule(reservation=reservations)
    def cancel_reservation(self, reservation):
        self.send_request(post_cancellation(self.get_owner_client(reservation), reservation))

    @rule(reservation=reservations, action=st.sampled_from(["complete", "confirm", "cancel", "no-show"]))
    def apply_staff_action(self, reservation, action):
        self.send_request(post_staff_action(self.staff_client, reservation, action))

    @rule(reservation=reservations)
    def rate_reservation(self, reservation):
        self.send_request(post_rating(self.get_owner_client(reservation), reservation))

    @rule(slot_index=slot_indexes, capacity=st.integers(1, 6))
    def change_capacity(self, slot_index, capacity):
        self.send_request(
            self.staff_client.patch(f"/staff/slots/{self.slots[slot_index].id}", json={"capacity": capacity})
        )

    @rule()
    def advance_clock(self):
        self.context.clock.advance_time(minutes=10)

    @invariant()
    def check_capacity_and_points(self):
        assert list_broken_invariants(self.context.settings.database_url) == []


async def test_operation_sequences_keep_capacity_and_points_consistent(factory):
    event_loop = asyncio.get_running_loop()

    await asyncio.to_thread(
        run_state_machine_as_test, lambda: ReservationMachine(factory, event_loop), settings=SETTINGS
    )
