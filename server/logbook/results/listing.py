"""Queries of the logbook page. Volume includes rest distance, as in the app."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from itertools import groupby

from sqlalchemy import Date, DateTime, cast, func, select
from sqlalchemy.orm import Session, undefer

from logbook.results.models import Result
from logbook.results.workout import MachineType

PAGE_SIZE = 50


@dataclass(frozen=True)
class Totals:
    result_count: int
    distance_m: int
    time_tenths: int


@dataclass(frozen=True)
class MonthGroup:
    month: date
    totals: Totals
    results: Sequence[Result]


@dataclass(frozen=True)
class LogbookPage:
    totals: Totals
    months: list[MonthGroup]
    page_number: int
    page_count: int


def load_logbook_page(
    session: Session, *, account_id: int, machine_type: MachineType | None, page_number: int
) -> LogbookPage:
    """A `page_number` past the end gives the last page."""
    conditions = [Result.account_id == account_id]
    if machine_type is not None:
        conditions.append(Result.machine_type == machine_type)

    month = cast(func.date_trunc("month", cast(Result.local_date, DateTime)), Date).label("month")
    rows = session.execute(
        select(
            month,
            func.count(),
            func.sum(Result.distance_m + Result.rest_distance_m),
            func.sum(Result.total_time_tenths),
        )
        .where(*conditions)
        .group_by("month")
    )
    totals_by_month = {first_day: Totals(*sums) for first_day, *sums in rows}
    totals = Totals(
        result_count=sum(entry.result_count for entry in totals_by_month.values()),
        distance_m=sum(entry.distance_m for entry in totals_by_month.values()),
        time_tenths=sum(entry.time_tenths for entry in totals_by_month.values()),
    )

    page_count = max((totals.result_count + PAGE_SIZE - 1) // PAGE_SIZE, 1)
    page_number = min(page_number, page_count)
    results = session.scalars(
        select(Result)
        .options(undefer(Result.splits))
        .where(*conditions)
        .order_by(Result.local_date.desc(), Result.started_at.desc(), Result.id)
        .offset((page_number - 1) * PAGE_SIZE)
        .limit(PAGE_SIZE)
    )
    months = [
        # An upload that commits between the two queries can add a month without totals.
        MonthGroup(first_day, totals_by_month.get(first_day, Totals(0, 0, 0)), list(group))
        for first_day, group in groupby(results, lambda result: result.local_date.replace(day=1))
    ]
    return LogbookPage(totals, months, page_number, page_count)
