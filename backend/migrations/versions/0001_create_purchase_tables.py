"""Create the purchase tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None

transaction_state = sa.Enum("PAID", "PENDING", "REVOKED", name="transactionstate")


def upgrade() -> None:
    op.create_table(
        "store_transaction",
        sa.Column("purchase_hash", sa.LargeBinary(), primary_key=True),
        sa.Column("transaction_hash", sa.LargeBinary(), primary_key=True),
        sa.Column("state", transaction_state, nullable=False),
        sa.Column("purchased_at_ms", sa.BigInteger(), nullable=False),
        sa.Column("expires_at_ms", sa.BigInteger(), nullable=True),
        sa.Column("observed_at_ms", sa.BigInteger(), nullable=False),
        sa.Column("grace_expires_at_ms", sa.BigInteger(), nullable=False),
        sa.Column("grace_observed_at_ms", sa.BigInteger(), nullable=False),
    )
    op.create_table(
        "processed_notification",
        sa.Column("notification_hash", sa.LargeBinary(), primary_key=True),
        sa.Column("received_at_ms", sa.BigInteger(), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("processed_notification")
    op.drop_table("store_transaction")
    transaction_state.drop(op.get_bind())
