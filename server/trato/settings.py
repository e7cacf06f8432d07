"""Settings, read from the environment. Nested names use `__`, as in REGION__RATES__PER_KM."""

import sys
from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, TypeVar
from zoneinfo import ZoneInfo

from pydantic import (
    BaseModel,
    BeforeValidator,
    Field,
    HttpUrl,
    PositiveInt,
    SecretStr,
    ValidationError,
    field_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from trato.domain.pricing import RateTable

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
PLACEHOLDER_WORDS = ("change", "example", "placeholder", "replace", "secret")

ItemT = TypeVar("ItemT")


def split_at_commas(value: object) -> object:
    return [item.strip() for item in value.split(",")] if isinstance(value, str) else value


CommaSeparated = Annotated[tuple[ItemT, ...], NoDecode, BeforeValidator(split_at_commas)]


class Region(BaseModel, frozen=True, extra="forbid"):
    """The city that the server operates in. The defaults describe Montevideo."""

    country: str = Field(default="UY", pattern=r"^[A-Z]{2}$")
    currency: str = Field(default="UYU", pattern=r"^[A-Z]{3}$")
    currency_symbol: str = "$"
    currency_minor_digits: int = Field(default=2, ge=0, le=3)
    phone_prefixes: CommaSeparated[Annotated[str, Field(pattern=r"^\+[0-9]+$")]] = ("+598",)
    time_zone: ZoneInfo = ZoneInfo("America/Montevideo")
    emergency_number: str = Field(default="911", pattern=r"^[0-9]+$")
    map_centre_lat: float = Field(default=-34.9058, ge=-90, le=90)
    map_centre_lng: float = Field(default=-56.1913, ge=-180, le=180)
    average_speed_kmh: Decimal = Field(default=Decimal(15), gt=0)
    rates: RateTable = RateTable()

    def get_today(self) -> date:
        return datetime.now(self.time_zone).date()


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_nested_delimiter="__", env_ignore_empty=True, hide_input_in_errors=True
    )


class CoreSettings(EnvironmentSettings):
    """What every entry point needs, including migrations and operator commands."""

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: PositiveInt = 10
    region: Region = Region()


class Settings(CoreSettings):
    """What the HTTP application needs."""

    secret_key: SecretStr
    public_url: HttpUrl

    @field_validator("secret_key")
    @classmethod
    def reject_placeholder_secret(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if (
            len(value) < MIN_SECRET_LENGTH
            or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS
            or any(word in value.lower() for word in PLACEHOLDER_WORDS)
        ):
            raise ValueError(
                f"SECRET_KEY must be at least {MIN_SECRET_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key

    def build_public_url(self, path: str) -> str:
        return str(self.public_url).rstrip("/") + path


SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit with the names of the invalid values."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [
            f"  {'__'.join(map(str, item['loc'])).upper()}: {item['msg']}"
            for item in error.errors()
        ]
        sys.exit("\n".join(["Set or correct these environment variables:", *problems]))
