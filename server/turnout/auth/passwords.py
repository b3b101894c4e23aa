"""bcrypt, off the event loop."""

import asyncio
import os
from concurrent.futures import ThreadPoolExecutor

from passlib.hash import bcrypt

# Half of the cores, so that a burst of sign-ins leaves CPU time for other requests.
executor = ThreadPoolExecutor(max(1, (os.cpu_count() or 1) // 2), thread_name_prefix="bcrypt")


async def hash_password(password: str, rounds: int) -> str:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(executor, bcrypt.using(rounds=rounds).hash, password)


async def verify_password(password: str, password_hash: str | None, rounds: int) -> bool:
    if password_hash is None:
        # Take as long as a real check, so that timing does not reveal an unknown account.
        await hash_password(password, rounds)
        return False
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(executor, bcrypt.verify, password, password_hash)
