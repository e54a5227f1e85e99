"""Commands that create what only the operator can create."""

import sys
from typing import Annotated
from uuid import UUID

import typer
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.accounts.models import Profile
from sorosoro.accounts.schemas import SignUpRequest
from sorosoro.accounts.service import create_account
from sorosoro.cli.runtime import report_errors, run_transaction
from sorosoro.core.clock import get_system_time
from sorosoro.coupons.editing import create_operator_coupon
from sorosoro.coupons.schemas import OperatorCouponCreate
from sorosoro.facilities import service as facility_service
from sorosoro.facilities.models import Category
from sorosoro.facilities.schemas import FacilityCreate


@report_errors()
def create_facility(
    name: Annotated[str, typer.Option()],
    category: Annotated[Category, typer.Option()],
    address: Annotated[str, typer.Option()],
    lat: Annotated[float, typer.Option()],
    lng: Annotated[float, typer.Option()],
    phone: str | None = None,
) -> None:
    """Create a facility with every feature flag off, and print its id."""
    request = FacilityCreate(name=name, category=category, address=address, lat=lat, lng=lng, phone=phone)
    typer.echo(run_transaction(lambda session: facility_service.create_facility(session, request)).id)


@report_errors()
def create_staff(
    facility_id: Annotated[UUID, typer.Option()],
    email: Annotated[str, typer.Option()],
    display_name: Annotated[str, typer.Option()],
    password_stdin: Annotated[
        bool, typer.Option("--password-stdin", help="Read the password from standard input.")
    ] = False,
) -> None:
    """Create a staff account for a facility, and print its id."""
    if password_stdin:
        password = sys.stdin.readline().rstrip("\r\n")
    else:
        password = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
    request = SignUpRequest(email=email, password=password, display_name=display_name)

    async def create_profile(session: AsyncSession) -> Profile:
        facility = await facility_service.get_facility(session, facility_id)
        return await create_account(session, request, get_system_time(), facility.id)

    typer.echo(run_transaction(create_profile).id)


@report_errors()
def create_coupon(
    title: Annotated[str, typer.Option()],
    discount_text: Annotated[str, typer.Option(help='The benefit, such as "¥300 off".')],
    valid_until: Annotated[str, typer.Option(help="The last valid day in Japan, as YYYY-MM-DD.")],
    genre: Annotated[str, typer.Option(help='A category, or "all".')] = "all",
    max_uses: Annotated[int | None, typer.Option(help="The limit on claims across all members.")] = None,
    points_cost: int = 0,
) -> None:
    """Create a coupon that applies across facilities, and print its id."""
    request = OperatorCouponCreate(
        title=title,
        discount_text=discount_text,
        valid_until=valid_until,
        genre=genre,
        max_uses=max_uses,
        points_cost=points_cost,
    )
    typer.echo(run_transaction(lambda session: create_operator_coupon(session, request, get_system_time())).id)
