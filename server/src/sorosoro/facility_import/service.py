from collections.abc import Iterable
from dataclasses import dataclass, field
from uuid import NAMESPACE_URL, UUID, uuid5

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.text import normalize_search_text
from sorosoro.facilities.models import Category, Facility
from sorosoro.facilities.schemas import FacilityCreate
from sorosoro.facilities.service import build_search_text
from sorosoro.facility_import.conversion import RowError, convert_row
from sorosoro.facility_import.duplicates import list_matching_facilities
from sorosoro.facility_import.reader import SourceRow

INSERT_BATCH_SIZE = 1000


@dataclass
class ImportReport:
    created_ids: set[UUID] = field(default_factory=set)
    existing_count: int = 0
    skipped_count: int = 0
    # One line for each row that was skipped, or imported without its phone number.
    messages: list[str] = field(default_factory=list)

    @property
    def created_count(self) -> int:
        return len(self.created_ids)


def derive_facility_id(request: FacilityCreate) -> UUID:
    """The same name and address give the same id, so a later import finds the facility even after staff edit it."""
    return uuid5(NAMESPACE_URL, normalize_search_text(f"{request.name}/{request.address}").replace(" ", ""))


async def insert_new_facilities(session: AsyncSession, requests: list[FacilityCreate], report: ImportReport) -> None:
    matches = await list_matching_facilities(session, requests)
    # Two rows of one list with different addresses are different facilities, however near they are.
    existing_indexes = {index for index, facility_id in matches if facility_id not in report.created_ids}
    rows = [
        {**request.model_dump(), "id": derive_facility_id(request), "search_text": build_search_text(request)}
        for index, request in enumerate(requests)
        if index not in existing_indexes
    ]
    statement = insert(Facility).on_conflict_do_nothing().returning(col(Facility.id))
    connection = await session.connection()
    created_ids = set((await connection.execute(statement, rows)).scalars()) if rows else set()
    report.created_ids |= created_ids
    report.existing_count += len(requests) - len(created_ids)


async def import_rows(
    session: AsyncSession, rows: Iterable[SourceRow], default_category: Category | None
) -> ImportReport:
    """Create the facilities that do not exist. Existing ones are never changed."""
    report = ImportReport()
    batch = []
    for row in rows:
        try:
            request = convert_row(row, default_category)
        except RowError as error:
            report.skipped_count += 1
            report.messages.append(f"Line {row.line_number} skipped: {error}")
            continue
        if row.values.get("phone") and request.phone is None:
            report.messages.append(
                f"Line {row.line_number}: left out phone={row.values['phone']!r}, which is not valid"
            )
        batch.append(request)
        if len(batch) == INSERT_BATCH_SIZE:
            await insert_new_facilities(session, batch, report)
            batch.clear()
    await insert_new_facilities(session, batch, report)
    return report
