"""Hashing of short secrets. The server key stops a database leak from being brute-forced."""

import asyncio
import hmac
import secrets

from passlib.hash import pbkdf2_sha256

from trato.settings import Settings


def generate_digits(digit_count: int) -> str:
    return str(secrets.randbelow(10**digit_count)).zfill(digit_count)


def calculate_keyed_digest(value: str, settings: Settings) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, value.encode(), "sha256").hexdigest()


async def hash_secret(secret: str, settings: Settings) -> str:
    return await asyncio.to_thread(pbkdf2_sha256.hash, calculate_keyed_digest(secret, settings))


async def verify_secret(secret: str, secret_hash: str, settings: Settings) -> bool:
    digest = calculate_keyed_digest(secret, settings)
    return await asyncio.to_thread(pbkdf2_sha256.verify, digest, secret_hash)
