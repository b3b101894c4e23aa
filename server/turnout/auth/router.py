from fastapi import APIRouter, Depends

from turnout.auth import codes, limits, service, sessions
from turnout.auth.dependencies import CurrentUser
from turnout.auth.passwords import hashing_queue
from turnout.clock import Now
from turnout.database import DatabaseSession
from turnout.dependencies import AppSettings
from turnout.models.auth import CodePurpose
from turnout.rate_limits import limit_by_address
from turnout.schemas.accounts import UserResponse
from turnout.schemas.auth import (
    EmailConfirmationRequest,
    PasswordChangeRequest,
    PasswordResetCodeRequest,
    PasswordResetRequest,
    SessionResponse,
    SignInRequest,
    SignUpRequest,
)

HASHING_CAPACITY_CHECK = Depends(hashing_queue.check_capacity)

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/accounts",
    status_code=201,
    dependencies=[HASHING_CAPACITY_CHECK, limit_by_address(limits.SIGN_UP_ADDRESS_LIMIT)],
)
async def sign_up(
    body: SignUpRequest, session: DatabaseSession, settings: AppSettings, now: Now
) -> SessionResponse:
    """Create an account, sign it in and mail its confirmation code."""
    return await service.sign_up(session, body, settings, now)


@router.post(
    "/session",
    dependencies=[HASHING_CAPACITY_CHECK, limit_by_address(limits.SIGN_IN_ADDRESS_LIMIT)],
)
async def sign_in(
    body: SignInRequest, session: DatabaseSession, settings: AppSettings, now: Now
) -> SessionResponse:
    return await service.sign_in(session, body, settings, now)


@router.delete("/session", status_code=204)
async def sign_out(user: CurrentUser, session: DatabaseSession) -> None:
    await sessions.sign_out(session, user)


@router.post("/session/renewal")
async def renew_session(
    user: CurrentUser, session: DatabaseSession, settings: AppSettings, now: Now
) -> SessionResponse:
    return await sessions.renew_session(session, user, settings, now)


@router.post(
    "/email-confirmation/code",
    status_code=204,
    dependencies=[limit_by_address(limits.CODE_REQUEST_ADDRESS_LIMIT)],
)
async def request_email_confirmation(
    user: CurrentUser, session: DatabaseSession, settings: AppSettings, now: Now
) -> None:
    await service.request_email_confirmation(session, user.id, settings, now)


@router.post(
    "/email-confirmation", dependencies=[limit_by_address(limits.CODE_ATTEMPT_ADDRESS_LIMIT)]
)
async def confirm_email(
    body: EmailConfirmationRequest,
    user: CurrentUser,
    session: DatabaseSession,
    settings: AppSettings,
    now: Now,
) -> UserResponse:
    return UserResponse.model_validate(
        await service.confirm_email(session, user.id, body.code, settings, now)
    )


@router.post(
    "/password-reset/code",
    status_code=204,
    dependencies=[limit_by_address(limits.CODE_REQUEST_ADDRESS_LIMIT)],
)
async def request_password_reset(
    body: PasswordResetCodeRequest, session: DatabaseSession, settings: AppSettings, now: Now
) -> None:
    """Mail a code. The response is the same for an address without an account."""
    await codes.request_code(session, body.email, CodePurpose.PASSWORD_RESET, settings, now)


@router.post(
    "/password-reset",
    dependencies=[HASHING_CAPACITY_CHECK, limit_by_address(limits.CODE_ATTEMPT_ADDRESS_LIMIT)],
)
async def reset_password(
    body: PasswordResetRequest, session: DatabaseSession, settings: AppSettings, now: Now
) -> SessionResponse:
    return await service.reset_password(session, body, settings, now)


@router.put("/password", status_code=204, dependencies=[HASHING_CAPACITY_CHECK])
async def change_password(
    body: PasswordChangeRequest,
    user: CurrentUser,
    session: DatabaseSession,
    settings: AppSettings,
    now: Now,
) -> None:
    await service.change_password(session, user, body, settings, now)
