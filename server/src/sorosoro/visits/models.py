from datetime import datetime
from typing import ClassVar
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel

from sorosoro.core.visit_kind import VisitKind


class Visit(SQLModel):
    kind: ClassVar[VisitKind]

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    facility_id: UUID = Field(foreign_key="facilities.id")
    # None when staff entered the visit, or when the member deleted their account.
    user_id: UUID | None = Field(default=None, foreign_key="profiles.id", ondelete="SET NULL", index=True)
    note: str = ""
    # A copy of the rating's stars, which lets lists show them without a join.
    rating_stars: int | None = None
    # A digest of the caller's id and the Idempotency-Key header.
    idempotency_key: UUID | None = None
    created_at: datetime

    @property
    def is_fulfilled(self) -> bool:
        """Whether the visit took place: completed, seated or picked up."""
        raise NotImplementedError

    @property
    def can_rate(self) -> bool:
        return self.is_fulfilled and self.rating_stars is None


def build_idempotency_index(table_name: str) -> Index:
    return Index(
        f"uq_{table_name}_idempotency_key",
        "idempotency_key",
        unique=True,
        postgresql_where=text("idempotency_key IS NOT NULL"),
    )
