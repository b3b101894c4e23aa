"""The worker's development entry point, which prints mail instead of sending it."""

import redis

from dev.fake_mailer import FakeMailer
from dev.settings import DevSettings
from turnout.worker import create_worker


def main() -> None:
    settings = DevSettings()
    try:
        redis.Redis.from_url(settings.redis_url, socket_connect_timeout=3).ping()
    except redis.RedisError:
        print("Redis is unreachable, so mail is waiting. Start Redis, then restart npm run dev.")
        return
    create_worker(settings, FakeMailer()).start(["--quiet", "worker", "--beat", "--pool=solo"])


if __name__ == "__main__":
    main()
