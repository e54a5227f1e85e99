from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class Favorite(SQLModel, table=True):
    __tablename__ = "favorites"

    user_id: UUID = Field(foreign_key="profiles.id", ondelete="CASCADE", primary_key=True)
    facility_id: UUID = Field(foreign_key="facilities.id", primary_key=True)
    created_at: datetime
