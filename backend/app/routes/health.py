from fastapi import APIRouter
from sqlmodel import select

from app.dependencies import SessionDependency
from app.schemas import HealthResponse
from app.tables import StoreTransaction

router = APIRouter(tags=["health"])


@router.get("/health")
def check_health(session: SessionDependency) -> HealthResponse:
    """Check that PostgreSQL is reachable and migrated."""
    with session.begin():
        session.exec(select(StoreTransaction).limit(0))
    return HealthResponse(status="ok")
