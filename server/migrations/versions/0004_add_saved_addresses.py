"""Add saved addresses and the index for earnings."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "saved_addresses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_saved_addresses_user_id"), "saved_addresses", ["user_id"], unique=False
    )
    op.drop_index(
        op.f("ix_jobs_open_provider_id"), table_name="jobs", postgresql_where="(closed_at IS NULL)"
    )
    op.create_index(
        op.f("ix_jobs_provider_id_closed_at"), "jobs", ["provider_id", "closed_at"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_jobs_provider_id_closed_at"), table_name="jobs")
    op.create_index(
        op.f("ix_jobs_open_provider_id"),
        "jobs",
        ["provider_id"],
        unique=False,
        postgresql_where="(closed_at IS NULL)",
    )
    op.drop_table("saved_addresses")
