"""Add target capacity and covering indexes."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.drop_index(op.f("ix_facilities_mercator_position"), table_name="facilities", postgresql_using="gist")
    op.create_index(
        "ix_facilities_search",
        "facilities",
        ["mercator_position"],
        unique=False,
        postgresql_using="gist",
        postgresql_include=["id", "category", "rating_avg", "reserve_enabled"],
    )
    op.drop_index(op.f("ix_reservations_facility_id_starts_at"), table_name="reservations")
    op.create_index(
        "ix_reservations_facility_id_starts_at_status",
        "reservations",
        ["facility_id", "starts_at", "status"],
        unique=False,
    )
    op.add_column("slots", sa.Column("target_capacity", sa.Integer(), nullable=True))
