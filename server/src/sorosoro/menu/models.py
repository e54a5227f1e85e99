from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint
from sqlmodel import Field, SQLModel


class MenuItem(SQLModel, table=True):
    __tablename__ = "menu_items"
    __table_args__ = (CheckConstraint("price_yen >= 0", name="ck_menu_items_price_yen"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    facility_id: UUID = Field(foreign_key="facilities.id", index=True)
    name: str
    price_yen: int
    available: bool = True
    photo: str | None = None
    created_at: datetime
