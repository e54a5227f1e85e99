from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel, StringConstraints
from typing_extensions import TypedDict

from sorosoro.accounts.models import Language, Role
from sorosoro.accounts.passwords import MAX_PASSWORD_BYTES, is_hashable_password
from sorosoro.core.fields import Email, Name, Phone, build_normalizer
from sorosoro.core.schemas import ResponseModel
from sorosoro.core.text import normalize_width


def validate_new_password(password: str) -> str:
    if not is_hashable_password(password):
        raise ValueError(f"must be at most {MAX_PASSWORD_BYTES} bytes in UTF-8, with no NUL character")
    return password


NewPassword = Annotated[str, StringConstraints(min_length=8), AfterValidator(validate_new_password)]
EnteredPassword = Annotated[str, StringConstraints(min_length=1)]


class SignUpRequest(BaseModel):
    email: Email
    password: NewPassword
    display_name: Name
    language: Language = Language.JA


class SignInRequest(BaseModel):
    email: Email
    password: EnteredPassword


class CodeRequest(BaseModel):
    code: Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$"), build_normalizer(normalize_width)]


class ResetCodeRequest(BaseModel):
    email: Email


class PasswordResetRequest(ResetCodeRequest, CodeRequest):
    new_password: NewPassword


class PasswordChangeRequest(BaseModel):
    current_password: EnteredPassword
    new_password: NewPassword


class ProfileUpdate(TypedDict, total=False):
    display_name: Name
    phone: Phone | None
    language: Language
    notify_queue: bool
    notify_reservation: bool


class ProfileRead(ResponseModel):
    id: UUID
    role: Role
    facility_id: UUID | None
    email: str
    is_email_verified: bool
    display_name: str
    phone: str | None
    language: Language
    points_balance: int
    notify_queue: bool
    notify_reservation: bool
    created_at: datetime


class SessionRead(ResponseModel):
    access_token: str
    profile: ProfileRead
