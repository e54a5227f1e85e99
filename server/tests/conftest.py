import asyncio
import secrets

import pytest
from sqlalchemy import Engine, event
from sqlmodel import SQLModel
from typer.testing import CliRunner

from dev.databases import create_temporary_database
from sorosoro.accounts.passwords import hash_password, password_context
from sorosoro.cli import app as cli_app
from sorosoro.core.settings import ServerSettings
from sorosoro.main import create_app
from tests.support.client import ApiClient
from tests.support.clock import START_TIME, FakeClock
from tests.support.factory import Factory, generate_password
from tests.support.mail import FakeMailer
from tests.support.queue import join_queue
from tests.support.reservations import create_reservation
from tests.support.sockets import run_socket_worker
from tests.support.takeout import create_order

# The lowest cost that bcrypt allows, which keeps the many sign-ins in these tests quick.
password_context.update(bcrypt__rounds=4)


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_temporary_database(f"sorosoro_test_{secrets.token_hex(4)}") as database_url:
        yield ServerSettings(
            database_url=database_url,
            jwt_secret=secrets.token_hex(32),
            media_directory=tmp_path_factory.mktemp("media"),
        )


@pytest.fixture(scope="session")
def clock():
    return FakeClock()


@pytest.fixture(scope="session")
def mailer():
    return FakeMailer()


@pytest.fixture(scope="session")
def app(settings, clock, mailer):
    return create_app(settings, clock, mailer)


@pytest.fixture(scope="session")
def context(app):
    return app.state.context


@pytest.fixture(autouse=True)
async def reset_state(context, clock, mailer):
    mailer.reset_state()
    clock.now = START_TIME
    async with context.session_factory.begin() as session:
        for table in reversed(SQLModel.metadata.sorted_tables):
            await session.exec(table.delete())


@pytest.fixture
def factory(app):
    return Factory(app)


@pytest.fixture
def guest_client(app):
    return ApiClient(app)


@pytest.fixture
async def member_client(factory):
    return await factory.create_member_client()


@pytest.fixture
async def other_member_client(factory):
    return await factory.create_member_client(display_name="Ren")


@pytest.fixture
async def staff_client(factory, facility):
    return await factory.create_staff_client(facility)


@pytest.fixture
async def facility(factory):
    return await factory.create_facility()


@pytest.fixture
async def slot(factory, facility):
    """Capacity 4, tomorrow at 18:00."""
    return await factory.create_slot(facility)


@pytest.fixture
async def imminent_slot(factory, facility):
    """Starts in 90 minutes: a member can still cancel, and staff can already complete."""
    return await factory.create_slot(facility, "2027-01-07 11:30")


@pytest.fixture
async def reservation(member_client, slot):
    """A pending reservation of slot for 2."""
    return await create_reservation(member_client, slot, party_size=2)


@pytest.fixture
def executed_statements():
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(Engine, "before_cursor_execute", record_statement)


@pytest.fixture
async def ticket(member_client, facility):
    return await join_queue(member_client, facility)


@pytest.fixture
async def socket_worker(settings, clock, mailer):
    """A second worker on a real port. The HTTP clients call the first, so every event crosses workers."""
    async with run_socket_worker(create_app(settings, clock, mailer)) as worker:
        yield worker


@pytest.fixture
async def menu_item(factory, facility):
    return await factory.create_menu_item(facility)


@pytest.fixture
async def order(member_client, menu_item):
    return await create_order(member_client, menu_item)


@pytest.fixture
async def password(member_client, factory):
    """Gives member_client's account a password."""
    password = generate_password()
    await factory.save_row(member_client.profile, password_hash=await hash_password(password))
    return password


@pytest.fixture
def run_command(settings):
    """Runs in a thread, because a command starts its own event loop."""

    async def run_in_thread(*arguments, stdin=None, **environment):
        environment = {"DATABASE_URL": settings.database_url} | environment
        return await asyncio.to_thread(CliRunner().invoke, cli_app, [*map(str, arguments)], stdin, environment)

    return run_in_thread
