"""Finds facilities that another list has added. Publishers spell addresses differently, so the position decides."""

import json
from uuid import UUID

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.statements import execute_statement
from sorosoro.facilities.geometry import project_circle
from sorosoro.facilities.schemas import FacilityCreate

MAX_DISTANCE_METERS = 100

SELECT_MATCHES = text("""
    SELECT row_index, facilities.id
    FROM json_to_recordset(CAST(:rows AS json))
         AS rows (row_index integer, name text, origin_x float8, origin_y float8, radius float8)
    JOIN facilities ON mercator_position <@ circle(point(origin_x, origin_y), radius)
                   AND translate(facilities.name, ' \u3000', '') = translate(rows.name, ' \u3000', '')
""")


async def list_matching_facilities(session: AsyncSession, requests: list[FacilityCreate]) -> list[tuple[int, UUID]]:
    """Return (index in requests, facility id) for each facility of the same name within MAX_DISTANCE_METERS."""
    rows = [
        {"row_index": index, "name": request.name, **project_circle(request.lat, request.lng, MAX_DISTANCE_METERS)}
        for index, request in enumerate(requests)
    ]
    return [(row.row_index, row.id) for row in await execute_statement(session, SELECT_MATCHES, rows=json.dumps(rows))]
