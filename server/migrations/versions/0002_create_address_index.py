"""Create the address index."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "address_names",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("detail", sa.Text(), nullable=False),
        sa.Column("is_street", sa.Boolean(), nullable=False),
        sa.Column("is_number_first", sa.Boolean(), nullable=False),
        sa.Column("words", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("context_words", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("prominence", sa.Double(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("id", name="pk_address_names"),
    )
    op.create_table(
        "address_keys",
        sa.Column("key", sa.Text(collation="C"), nullable=False),
        sa.Column("name_ids", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.PrimaryKeyConstraint("key", name="pk_address_keys"),
    )
    op.create_table(
        "addresses",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("street_id", sa.Integer(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("number_text", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("id", name="pk_addresses"),
    )
    op.create_index("ix_addresses_street_id_number", "addresses", ["street_id", "number"])
    op.create_index("ix_addresses_street_id_lat_lng", "addresses", ["street_id", "lat", "lng"])
    op.create_index("ix_addresses_lat_lng", "addresses", ["lat", "lng"])


def downgrade() -> None:
    op.drop_table("addresses")
    op.drop_table("address_keys")
    op.drop_table("address_names")
