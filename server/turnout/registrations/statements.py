"""The statements that move seats. Each changes the registrations and the event's counters together.

Requests for one event queue on its row lock, so every round trip under it limits the throughput.
"""

from sqlalchemy import (
    ColumnElement,
    Executable,
    Integer,
    Uuid,
    and_,
    any_,
    bindparam,
    case,
    cast,
    exists,
    func,
    insert,
    select,
    true,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY

from turnout.live_updates import Channel, build_notify_expression
from turnout.models.event import Event, EventState
from turnout.models.registration import (
    CANCELLABLE_STATUSES,
    IS_REGISTRATION_ACTIVE,
    IS_WAITLISTED,
    Registration,
    RegistrationStatus,
)
from turnout.models.store import IS_STORE_APPROVED, Store
from turnout.models.user import User
from turnout.registrations.queries import REGISTRATION_COLUMNS

NOTIFY_EVENT_CHANGED = build_notify_expression(Channel.EVENT_CHANGED, Event.id)
HAS_FREE_SEAT = Event.registered_count < Event.capacity


def count_if(condition: ColumnElement[bool]) -> ColumnElement[int]:
    return cast(condition, Integer)


def build_insert_statement() -> Executable:
    """Take a seat or the last waitlist position. No row: closed, or already registered.

    The UPDATE takes the event lock, and PostgreSQL evaluates it on the row's latest version. The
    INSERT reads the UPDATE's output, so its sequence number is assigned under the lock.
    """
    player_id = bindparam("player_id", type_=Uuid)
    gets_seat = and_(HAS_FREE_SEAT, Event.waitlist_count == 0)
    event = (
        update(Event)
        .where(
            Event.id == bindparam("target_event_id"),
            Event.state == EventState.PUBLISHED,
            Event.starts_at > bindparam("min_starts_at"),
            exists().where(Store.id == Event.store_id, IS_STORE_APPROVED),
            ~exists().where(
                Registration.event_id == Event.id,
                Registration.user_id == player_id,
                IS_REGISTRATION_ACTIVE,
            ),
        )
        .values(
            registered_count=Event.registered_count + count_if(gets_seat),
            waitlist_count=Event.waitlist_count + count_if(~gets_seat),
        )
        .returning(Event.id, Event.waitlist_count, NOTIFY_EVENT_CHANGED)
        .cte("locked_event")
    )
    values = {
        "id": bindparam("registration_id", type_=Uuid),
        "event_id": event.c.id,
        "user_id": player_id,
        "status": case(
            (event.c.waitlist_count == 0, RegistrationStatus.REGISTERED.value),
            else_=RegistrationStatus.WAITLISTED.value,
        ),
        "check_in_token": bindparam("token", type_=Registration.check_in_token.type),
        "created_at": bindparam("now", type_=Registration.created_at.type),
    }
    registration = (
        insert(Registration)
        .from_select(list(values), select(*values.values()), include_defaults=False)
        .returning(*REGISTRATION_COLUMNS, Registration.user_id)
        .cte("new_registration")
    )
    waitlist_position = select(func.nullif(event.c.waitlist_count, 0)).label("waitlist_position")
    # FOR SHARE waits for a running account deletion, and makes a later one wait for the commit.
    is_player_deleted = (
        select(User.deletion_requested_at.is_not(None))
        .where(User.id == registration.c.user_id)
        .with_for_update(read=True)
        .label("is_player_deleted")
    )
    return select(registration, waitlist_position, is_player_deleted)


def build_cancel_statement() -> Executable:
    """Cancel at most one registration per event, and return a row for each changed event."""
    previous = (
        select(Registration.id, Registration.event_id, Registration.status)
        .where(
            Registration.id == any_(bindparam("registration_ids", type_=ARRAY(Uuid))),
            Registration.status.in_(CANCELLABLE_STATUSES),
        )
        .cte("previous")
    )
    cancellation = (
        update(Registration)
        .where(Registration.id == previous.c.id)
        .values(status=RegistrationStatus.CANCELLED)
        .cte("cancellation")
    )
    had_seat = previous.c.status == RegistrationStatus.REGISTERED
    return (
        update(Event)
        .where(Event.id == previous.c.event_id)
        .values(
            registered_count=Event.registered_count - count_if(had_seat),
            waitlist_count=Event.waitlist_count - count_if(~had_seat),
        )
        .returning(
            Event.id,
            and_(HAS_FREE_SEAT, Event.waitlist_count > 0).label("needs_promotion"),
            NOTIFY_EVENT_CHANGED,
        )
        .add_cte(cancellation)
    )


def build_promote_statement() -> Executable:
    """Fill the free seats in waitlist order, and return a row for each promoted player."""
    waitlist_head = (
        select(Registration.id)
        .where(Registration.event_id == Event.id, IS_WAITLISTED)
        .order_by(Registration.sequence_number)
        .limit(Event.capacity - Event.registered_count)
        .correlate(Event)
        .lateral("waitlist_head")
    )
    promoted_ids = (
        select(waitlist_head.c.id)
        .join_from(Event, waitlist_head, true())
        .where(
            Event.id == any_(bindparam("event_ids", type_=ARRAY(Uuid))),
            Event.state == EventState.PUBLISHED,
            Event.starts_at > bindparam("now"),
        )
    )
    promoted = (
        update(Registration)
        .where(Registration.id == any_(func.array(promoted_ids.scalar_subquery())))
        .values(status=RegistrationStatus.REGISTERED)
        .returning(Registration.event_id, Registration.user_id)
        .cte("promoted")
    )
    totals = (
        select(promoted.c.event_id, func.count().label("player_count"))
        .group_by(promoted.c.event_id)
        .subquery("totals")
    )
    counter_update = (
        update(Event)
        .where(Event.id == totals.c.event_id)
        .values(
            registered_count=Event.registered_count + totals.c.player_count,
            waitlist_count=Event.waitlist_count - totals.c.player_count,
        )
        .cte("counter_update")
    )
    return (
        select(promoted, Event.title, Event.starts_at, Store.time_zone)
        .join_from(promoted, Event, Event.id == promoted.c.event_id)
        .join(Store, Store.id == Event.store_id)
        .add_cte(counter_update)
    )


LOCK_REGISTRATION_EVENT = (
    select(Event.id)
    .join(Registration)
    .where(
        Registration.id == bindparam("registration_id"),
        Registration.user_id == bindparam("player_id"),
    )
    .with_for_update(key_share=True, of=Event)
)
INSERT_REGISTRATION = build_insert_statement()
# These two read registrations, so an earlier statement must take the lock: a statement that
# waited for it would still see the registrations as they were before the wait.
CANCEL_REGISTRATIONS = build_cancel_statement()
PROMOTE_REGISTRATIONS = build_promote_statement()
