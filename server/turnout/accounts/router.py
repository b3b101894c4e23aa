import uuid

from fastapi import APIRouter, Response, UploadFile

from turnout.accounts import avatars, deletion, export, profile
from turnout.auth.dependencies import CurrentUser
from turnout.auth.users import get_user
from turnout.clock import Now
from turnout.database import DatabaseSession
from turnout.schemas.accounts import (
    DeletionPreview,
    ReminderPreferences,
    ReminderPreferencesUpdate,
    UserResponse,
    UserUpdate,
)
from turnout.stores.staff import is_last_organizer

router = APIRouter(tags=["accounts"])


class JpegResponse(Response):
    media_type = "image/jpeg"


@router.get("/me")
async def get_profile(user: CurrentUser, session: DatabaseSession) -> UserResponse:
    return UserResponse.model_validate(await get_user(session, user.id))


@router.patch("/me")
async def update_profile(
    body: UserUpdate, user: CurrentUser, session: DatabaseSession
) -> UserResponse:
    return UserResponse.model_validate(await profile.update_profile(session, user.id, body))


@router.get("/me/reminder-preferences")
async def get_reminder_preferences(
    user: CurrentUser, session: DatabaseSession
) -> ReminderPreferences:
    return ReminderPreferences.model_validate(await get_user(session, user.id))


@router.patch("/me/reminder-preferences")
async def update_reminder_preferences(
    body: ReminderPreferencesUpdate, user: CurrentUser, session: DatabaseSession
) -> ReminderPreferences:
    return ReminderPreferences.model_validate(
        await profile.update_reminder_preferences(session, user.id, body)
    )


@router.put("/me/avatar")
async def replace_avatar(
    file: UploadFile, user: CurrentUser, session: DatabaseSession, now: Now
) -> UserResponse:
    return UserResponse.model_validate(
        await avatars.replace_avatar(session, user.id, await file.read(), now)
    )


@router.delete("/me/avatar")
async def remove_avatar(user: CurrentUser, session: DatabaseSession) -> UserResponse:
    return UserResponse.model_validate(await avatars.remove_avatar(session, user.id))


@router.get("/avatars/{avatar_id}", response_class=JpegResponse)
async def get_avatar(avatar_id: uuid.UUID, session: DatabaseSession) -> JpegResponse:
    """Needs no session, so that an image view can load it. The id is random for each upload."""
    content = await avatars.get_avatar_content(session, avatar_id)
    return JpegResponse(content, headers={"Cache-Control": "private, max-age=604800, immutable"})


@router.post("/me/export", status_code=204)
async def mail_export(user: CurrentUser, session: DatabaseSession, now: Now) -> None:
    """Mail the caller their data. Needs a confirmed address."""
    await export.mail_export(session, user.id, now)


@router.get("/me/deletion")
async def preview_deletion(user: CurrentUser, session: DatabaseSession) -> DeletionPreview:
    return DeletionPreview(closes_store=await is_last_organizer(session, user.id))


@router.post("/me/deletion", status_code=204)
async def delete_account(user: CurrentUser, session: DatabaseSession, now: Now) -> None:
    await deletion.delete_account(session, user.id, now)
