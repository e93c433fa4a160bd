from collections.abc import Iterator
from typing import Annotated

from fastapi import Depends, Request
from sqlmodel import Session

from app.stores.interfaces import StoreVerifiers


def get_session(request: Request) -> Iterator[Session]:
    with Session(request.app.state.engine, expire_on_commit=False) as session:
        yield session


async def get_verifiers(request: Request) -> StoreVerifiers:
    verifiers: StoreVerifiers = request.app.state.verifiers
    return verifiers


SessionDependency = Annotated[Session, Depends(get_session)]
VerifiersDependency = Annotated[StoreVerifiers, Depends(get_verifiers)]
