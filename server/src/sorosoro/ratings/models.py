from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlmodel import Field, SQLModel


class Rating(SQLModel, table=True):
    __tablename__ = "ratings"
    __table_args__ = (CheckConstraint("stars BETWEEN 1 AND 5", name="ck_ratings_stars"),)

    # The id of the rated reservation, ticket or order.
    source_id: UUID = Field(primary_key=True)
    user_id: UUID | None = Field(default=None, foreign_key="profiles.id", ondelete="SET NULL", index=True)
    facility_id: UUID = Field(foreign_key="facilities.id", index=True)
    stars: int
    created_at: datetime
