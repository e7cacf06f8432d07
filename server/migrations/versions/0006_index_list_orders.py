"""Index jobs by closing time, and providers by creation time."""

from alembic import op

revision = "0006"
down_revision = "0005"

INDEXES = (
    ("ix_jobs_customer_id_closed_at_id", "jobs", ["customer_id", "closed_at", "id"]),
    ("ix_jobs_provider_id_closed_at_id", "jobs", ["provider_id", "closed_at", "id"]),
    ("ix_provider_profiles_created_at_user_id", "provider_profiles", ["created_at", "user_id"]),
)


def upgrade() -> None:
    for name, table_name, columns in INDEXES:
        op.create_index(name, table_name, columns)
    op.drop_index("ix_jobs_provider_id_closed_at", "jobs")


def downgrade() -> None:
    op.create_index("ix_jobs_provider_id_closed_at", "jobs", ["provider_id", "closed_at"])
    for name, table_name, _ in INDEXES:
        op.drop_index(name, table_name)
