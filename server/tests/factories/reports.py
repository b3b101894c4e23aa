from tests.support import NOW
from turnout.models.report import Report


async def create_report(session, reporter, target_type, target_id, reason="Offensive"):
    session.add(
        Report(
            target_id=target_id,
            target_type=target_type,
            reporter_id=reporter.id,
            reason=reason,
            created_at=NOW,
        )
    )
    await session.flush()
