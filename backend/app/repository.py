"""Database access. Writes are idempotent and commutative, so workers need no coordination."""

import hashlib
from collections.abc import Sequence

from sqlalchemy import tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select, update

from app.clock import get_now_ms
from app.snapshots import TransactionSnapshot, TransactionState
from app.tables import ProcessedNotification, StoreTransaction


def save_purchase(session: Session, snapshot: TransactionSnapshot) -> Sequence[StoreTransaction]:
    """Save `snapshot` and return all transactions of its purchase."""
    query = select(StoreTransaction).filter_by(purchase_hash=_hash_id(snapshot.purchase_id))
    with session.begin():
        _save_snapshot(session, snapshot)
        return session.exec(query).all()


def has_notification(session: Session, notification_id: str) -> bool:
    with session.begin():
        return session.get(ProcessedNotification, _hash_id(notification_id)) is not None


def save_notification(
    session: Session, notification_id: str, snapshot: TransactionSnapshot
) -> None:
    """Save `notification_id` and `snapshot` atomically, unless the id is a duplicate."""
    statement = (
        insert(ProcessedNotification)
        .values(notification_hash=_hash_id(notification_id), received_at_ms=get_now_ms())
        .on_conflict_do_nothing()
        .returning(col(ProcessedNotification.notification_hash))
    )
    with session.begin():
        if session.scalar(statement) is not None:
            _save_snapshot(session, snapshot)


def _save_snapshot(session: Session, snapshot: TransactionSnapshot) -> None:
    _upsert_transaction(session, snapshot)
    if snapshot.grace_expires_at_ms is not None:
        _update_grace_period(session, snapshot)
    if snapshot.replaced is not None:
        _upsert_transaction(session, snapshot.replaced)


def _upsert_transaction(session: Session, snapshot: TransactionSnapshot) -> None:
    """Keep the newest snapshot. A revocation wins a tie."""
    primary_key = _get_primary_key(snapshot)
    values = {
        "state": snapshot.state,
        "purchased_at_ms": snapshot.purchased_at_ms,
        "expires_at_ms": snapshot.expires_at_ms,
        "observed_at_ms": snapshot.observed_at_ms,
    }
    stored_version = tuple_(
        col(StoreTransaction.observed_at_ms),
        col(StoreTransaction.state) == TransactionState.REVOKED,
    )
    new_version = (snapshot.observed_at_ms, snapshot.state is TransactionState.REVOKED)
    session.exec(
        insert(StoreTransaction)
        .values(**primary_key, **values)
        .on_conflict_do_update(
            index_elements=list(primary_key), set_=values, where=stored_version < new_version
        )
    )


def _update_grace_period(session: Session, snapshot: TransactionSnapshot) -> None:
    # Versioned separately: a device's JWS can be newer but says nothing about grace periods.
    session.exec(
        update(StoreTransaction)
        .filter_by(**_get_primary_key(snapshot))
        .where(col(StoreTransaction.grace_observed_at_ms) < snapshot.observed_at_ms)
        .values(
            grace_expires_at_ms=snapshot.grace_expires_at_ms,
            grace_observed_at_ms=snapshot.observed_at_ms,
        )
    )


def _get_primary_key(snapshot: TransactionSnapshot) -> dict[str, bytes]:
    return {
        "purchase_hash": _hash_id(snapshot.purchase_id),
        "transaction_hash": _hash_id(snapshot.transaction_id),
    }


def _hash_id(identifier: str) -> bytes:
    return hashlib.sha256(identifier.encode()).digest()
