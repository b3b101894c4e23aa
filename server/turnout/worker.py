"""The Celery application: `python -m turnout.worker worker` and `python -m turnout.worker beat`."""

import asyncio
import sys
from collections.abc import Awaitable, Callable

import structlog
from celery import Celery, signals
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.cleanup import delete_expired_data
from turnout.clock import Clock, get_system_time
from turnout.database import open_session
from turnout.logs import configure_logging
from turnout.mail.delivery import deliver_due_mail
from turnout.mail.mailer import Mailer, SmtpMailer
from turnout.settings import SmtpSettings, WorkerSettings

MAIL_INTERVAL_SECONDS = 3
CLEANUP_INTERVAL_SECONDS = 10 * 60

Job = Callable[[AsyncSession], Awaitable[None]]

logger = structlog.get_logger()


async def run_job(name: str, job: Job, database_url: str) -> None:
    try:
        async with open_session(database_url) as session:
            await job(session)
    except Exception:
        # Celery would log the exception's text, which can quote personal data. The next
        # scheduled run is the retry.
        logger.exception("job_failed", job=name)


def create_worker(
    settings: WorkerSettings, mailer: Mailer, clock: Clock = get_system_time
) -> Celery:
    app = Celery("turnout", broker=settings.redis_url)
    app.conf.update(
        task_default_queue=settings.worker_queue_name,
        task_ignore_result=True,
        broker_connection_max_retries=None,
        worker_enable_remote_control=False,
        # The schedule is only intervals, so beat needs no state file.
        beat_scheduler="celery.beat:Scheduler",
    )
    signals.setup_logging.connect(lambda **_: configure_logging(settings.log_level), weak=False)

    def schedule_job(name: str, interval_seconds: int, job: Job) -> None:
        def run_task() -> None:
            asyncio.run(run_job(name, job, settings.database_url))

        task = app.task(run_task, name=name, shared=False)
        # Runs that were queued while the worker was down expire instead of executing in a burst.
        app.add_periodic_task(interval_seconds, task.s(), expires=interval_seconds * 2)

    schedule_job(
        "deliver_due_mail",
        MAIL_INTERVAL_SECONDS,
        lambda session: deliver_due_mail(session, mailer, clock),
    )
    schedule_job(
        "delete_expired_data",
        CLEANUP_INTERVAL_SECONDS,
        lambda session: delete_expired_data(session, clock()),
    )
    return app


if __name__ == "__main__":
    create_worker(WorkerSettings(), SmtpMailer(SmtpSettings())).start(sys.argv[1:])
