from collections.abc import Mapping, Set
from enum import StrEnum
from typing import TypeVar

from sorosoro.core.errors import DomainError, ErrorCode

StatusT = TypeVar("StatusT", bound=StrEnum)


def validate_transition(transitions: Mapping[StatusT, Set[StatusT]], status: StatusT, target_status: StatusT) -> None:
    if target_status not in transitions[status]:
        raise DomainError(ErrorCode.INVALID_TRANSITION, f"status={status} cannot change to status={target_status}")
