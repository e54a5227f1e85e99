from datetime import datetime
from uuid import uuid4

from sorosoro.core.clock import JAPAN_TIME_ZONE
from sorosoro.facilities.hours import WEEKDAYS

SCHEDULE_PATH = f"/staff/schedules/{uuid4()}"
EVENING_SCHEDULE = {
    "weekdays": WEEKDAYS,
    "first_start_time": "18:00",
    "last_start_time": "19:00",
    "interval_minutes": 30,
    "capacity": 8,
}


async def save_schedule(staff_client, query="", **fields):
    return await staff_client.put_json(SCHEDULE_PATH + query, **EVENING_SCHEDULE | fields)


async def get_slots_by_time(staff_client, japan_date="2027-01-08"):
    slots = await staff_client.get_items("/staff/slots", date=japan_date)
    return {f"{datetime.fromisoformat(slot['starts_at']).astimezone(JAPAN_TIME_ZONE):%H:%M}": slot for slot in slots}


async def list_open_times(staff_client, japan_date="2027-01-08"):
    slots_by_time = await get_slots_by_time(staff_client, japan_date)
    return [time for time, slot in slots_by_time.items() if not slot["is_closed"]]


async def update_slot_at(staff_client, time, **changes):
    slot = (await get_slots_by_time(staff_client))[time]
    return await staff_client.patch_json(f"/staff/slots/{slot['id']}", **changes)
