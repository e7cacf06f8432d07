import datetime

from pydantic import Field

from trato.schemas.base import OutputModel, Price


class EarningsDay(OutputModel):
    date: datetime.date
    total: Price = 0
    job_count: int = 0


class EarningsPeriod(OutputModel):
    total: Price
    job_count: int
    days: list[EarningsDay] = Field(description="Every day of the period, future days included.")


class Earnings(OutputModel):
    currency: str
    today: EarningsPeriod
    week: EarningsPeriod = Field(description="Monday to Sunday.")
    month: EarningsPeriod
