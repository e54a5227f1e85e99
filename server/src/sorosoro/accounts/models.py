from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint
from sqlmodel import Field, SQLModel

from sorosoro.core.database import build_enum_type


class Role(StrEnum):
    MEMBER = auto()
    STAFF = auto()


class Language(StrEnum):
    JA = auto()
    EN = auto()


class Profile(SQLModel, table=True):
    __tablename__ = "profiles"
    __table_args__ = (
        CheckConstraint("points_balance >= 0", name="ck_profiles_points_balance"),
        CheckConstraint("(role = 'staff') = (facility_id IS NOT NULL)", name="ck_profiles_staff_facility"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    role: Role = Field(sa_type=build_enum_type(Role))
    facility_id: UUID | None = Field(default=None, foreign_key="facilities.id", index=True)
    email: str = Field(unique=True)
    is_email_verified: bool = Field(default=False, sa_column_kwargs={"server_default": "false"})
    password_hash: str
    # A token is valid only while it carries this version.
    token_version: int = 1
    display_name: str
    phone: str | None = None
    language: Language = Field(default=Language.JA, sa_type=build_enum_type(Language))
    points_balance: int = 0
    notify_queue: bool = True
    notify_reservation: bool = True
    created_at: datetime


class CodePurpose(StrEnum):
    VERIFY_EMAIL = auto()
    RESET_PASSWORD = auto()


class EmailCode(SQLModel, table=True):
    __tablename__ = "email_codes"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="profiles.id", ondelete="CASCADE", index=True)
    purpose: CodePurpose = Field(sa_type=build_enum_type(CodePurpose))
    code_hash: str
    # 0 once the code is used or replaced.
    remaining_attempt_count: int
    created_at: datetime


class RateLimitCounter(SQLModel, table=True):
    __tablename__ = "rate_limit_counters"

    id: UUID = Field(primary_key=True)
    attempt_count: int
    expires_at: datetime
