from typing import Literal

from trato.schemas.base import OutputModel
from trato.schemas.locations import Coordinates


class Health(OutputModel):
    status: Literal["ok"] = "ok"


class RegionConfig(OutputModel):
    country: str
    currency: str
    currency_symbol: str
    currency_minor_digits: int
    time_zone: str
    emergency_number: str
    average_speed_kmh: float
    map_centre: Coordinates
    share_url_prefix: str
