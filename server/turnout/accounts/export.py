"""Mails a user their data as one JSON file. Password hashes and tokens are left out."""

import base64
import uuid
from datetime import datetime

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import Executable, any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.auth.users import get_user
from turnout.mail.outbox import Attachment, queue_attachment_mail
from turnout.models.auth import UserSession
from turnout.models.event import Event
from turnout.models.notification import Notification
from turnout.models.progression import GameTotal, UserBadge
from turnout.models.registration import Registration
from turnout.models.report import Report
from turnout.models.result import RememberedName, Result
from turnout.models.round import Match
from turnout.models.store import StaffTenure, Store, StoreFollow
from turnout.models.user import Avatar, User
from turnout.schemas.accounts import ReminderPreferences, UserResponse

USER_ID = bindparam("user_id", type_=User.id.type)
STORE_NAME = Store.name.label("store_name")

STATEMENTS_BY_SECTION: dict[str, Executable] = {
    "sessions": select(UserSession.created_at, UserSession.expires_at).where(
        UserSession.user_id == USER_ID
    ),
    "registrations": select(
        Registration.event_id,
        Event.title,
        Event.game_id,
        Event.starts_at,
        STORE_NAME,
        Registration.status,
        Registration.created_at,
        Registration.checked_in_at,
        Registration.fee_paid,
        Result.placement,
        Result.wins,
        Result.losses,
        Result.draws,
        Result.xp_awarded,
    )
    .join_from(Registration, Event)
    .join(Store)
    .outerjoin(Result, Result.registration_id == Registration.id)
    .where(Registration.user_id == USER_ID)
    .order_by(Event.starts_at),
    "matches": select(
        Match.event_id,
        Match.round_number,
        Match.table_number,
        Match.scores[func.array_position(Match.registration_ids, Registration.id)].label("score"),
    )
    .join(Registration, Registration.event_id == Match.event_id)
    .where(Registration.user_id == USER_ID, Registration.id == any_(Match.registration_ids))
    .order_by(Registration.created_at, Match.round_number),
    "badges": select(UserBadge.badge_id, UserBadge.earned_at).where(UserBadge.user_id == USER_ID),
    "gameTotals": select(GameTotal.game_id, GameTotal.xp, Store.name.label("home_store_name"))
    .join(Store)
    .where(GameTotal.user_id == USER_ID),
    "followedStores": select(STORE_NAME, StoreFollow.created_at)
    .join(StoreFollow)
    .where(StoreFollow.user_id == USER_ID),
    "storeMemberships": select(STORE_NAME, Store.address, Store.hours, StaffTenure.joined_at)
    .join(User, User.store_id == Store.id)
    .join(StaffTenure)
    .where(User.id == USER_ID),
    "namesInImportedStandings": select(STORE_NAME, RememberedName.normalized_name.label("name"))
    .join(RememberedName)
    .where(RememberedName.user_id == USER_ID),
    "notifications": select(
        Notification.title, Notification.body, Notification.created_at, Notification.read_at
    )
    .where(Notification.user_id == USER_ID)
    .order_by(Notification.sequence_number),
    "reports": select(Report.target_type, Report.reason, Report.created_at).where(
        Report.reporter_id == USER_ID
    ),
}


async def build_export(session: AsyncSession, user_id: uuid.UUID, now: datetime) -> bytes:
    user = await get_user(session, user_id)
    avatar = await session.scalar(select(Avatar.content).where(Avatar.user_id == user_id))
    document: dict[str, object] = {
        "exportedAt": now,
        "account": UserResponse.model_validate(user),
        "reminderPreferences": ReminderPreferences.model_validate(user),
    }
    for section, statement in STATEMENTS_BY_SECTION.items():
        rows = (await session.execute(statement, {"user_id": user_id})).mappings()
        document[section] = [{to_camel(name): row[name] for name in row} for row in rows]
    document["photoJpegBase64"] = base64.b64encode(avatar).decode() if avatar else None
    return to_json(document, indent=2)


async def mail_export(session: AsyncSession, user_id: uuid.UUID, now: datetime) -> None:
    content = await build_export(session, user_id, now)
    await queue_attachment_mail(
        session,
        user_id,
        now,
        subject="Your Turnout data",
        body="The attached file holds the data that Turnout stores about your account.",
        attachment=Attachment("turnout-data.json", "application/json", content),
    )
