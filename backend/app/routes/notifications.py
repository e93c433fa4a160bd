from typing import Annotated

from fastapi import APIRouter, Depends, status
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.dependencies import SessionDependency, VerifiersDependency
from app.repository import has_notification, save_notification
from app.schemas import ErrorResponse
from app.stores.apple.payloads import AppleNotificationRequest
from app.stores.google.notifications import GoogleNotificationRequest

router = APIRouter(
    prefix="/v1/notifications",
    tags=["notifications"],
    responses={401: {"model": ErrorResponse, "description": "The sender is not the store."}},
)


def authenticate_push(
    authorization: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())],
    verifiers: VerifiersDependency,
) -> None:
    verifiers.google.authenticate_push(authorization.credentials)


@router.post("/apple", status_code=status.HTTP_204_NO_CONTENT)
def receive_apple_notification(
    body: AppleNotificationRequest, session: SessionDependency, verifiers: VerifiersDependency
) -> None:
    """Apply an App Store Server Notification, version 2."""
    notification = verifiers.apple.verify_notification(body.signed_payload)
    if notification is not None:
        save_notification(session, notification.notification_id, notification.snapshot)


@router.post(
    "/google", status_code=status.HTTP_204_NO_CONTENT, dependencies=[Depends(authenticate_push)]
)
def receive_google_notification(
    body: GoogleNotificationRequest, session: SessionDependency, verifiers: VerifiersDependency
) -> None:
    """Apply a Google Play real-time developer notification pushed by Pub/Sub."""
    notification_id = f"google:{body.message.message_id}"
    # Checked first, so that a redelivery uses no Play Developer API quota.
    if has_notification(session, notification_id):
        return
    snapshot = verifiers.google.resolve_notification(body.message.data)
    if snapshot is not None:
        save_notification(session, notification_id, snapshot)
