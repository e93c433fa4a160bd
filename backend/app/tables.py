from sqlmodel import BigInteger, Field, SQLModel

from app.snapshots import TransactionState


class StoreTransaction(SQLModel, table=True):
    """The newest snapshot of one transaction."""

    __tablename__ = "store_transaction"

    purchase_hash: bytes = Field(primary_key=True)
    transaction_hash: bytes = Field(primary_key=True)
    state: TransactionState
    purchased_at_ms: int = Field(sa_type=BigInteger)
    expires_at_ms: int | None = Field(sa_type=BigInteger)
    observed_at_ms: int = Field(sa_type=BigInteger)
    grace_expires_at_ms: int = Field(default=0, sa_type=BigInteger)
    grace_observed_at_ms: int = Field(default=0, sa_type=BigInteger)


class ProcessedNotification(SQLModel, table=True):
    __tablename__ = "processed_notification"

    notification_hash: bytes = Field(primary_key=True)
    received_at_ms: int = Field(sa_type=BigInteger)
