"""Add face comparisons, staff actions and the review queue."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    op.create_table(
        "staff_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=True),
        sa.Column("document_type", sa.String(32), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["reviewer_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_staff_actions_user_id_created_at"),
        "staff_actions",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "face_comparisons",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("capture_file_id", sa.Uuid(), nullable=False),
        sa.Column("id_file_id", sa.Uuid(), nullable=False),
        sa.Column("result", sa.String(32), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["capture_file_id"], ["files.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["id_file_id"], ["files.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["provider_id"], ["provider_profiles.user_id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_face_comparisons_capture_file_id"),
        "face_comparisons",
        ["capture_file_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_face_comparisons_id_file_id"), "face_comparisons", ["id_file_id"], unique=False
    )
    op.create_index(
        op.f("ix_face_comparisons_provider_id"), "face_comparisons", ["provider_id"], unique=False
    )
    op.create_index(
        "ix_face_comparisons_queue",
        "face_comparisons",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("result IS NULL"),
    )
    op.add_column("documents", sa.Column("phone", sa.Text(), nullable=True))
    op.create_index(
        "ix_documents_queue",
        "documents",
        ["status", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("replaced_at IS NULL"),
    )
    op.add_column(
        "provider_profiles",
        sa.Column(
            "created_at", sa.DateTime(timezone=True), nullable=False, server_default=sa.func.now()
        ),
    )
    op.alter_column("provider_profiles", "created_at", server_default=None)


def downgrade() -> None:
    op.drop_column("provider_profiles", "created_at")
    op.drop_index(
        "ix_documents_queue",
        table_name="documents",
        postgresql_where=sa.text("replaced_at IS NULL"),
    )
    op.drop_column("documents", "phone")
    op.drop_table("face_comparisons")
    op.drop_table("staff_actions")
