from collections.abc import Callable
from datetime import date, datetime
from typing import Any
from uuid import UUID, uuid4

from pydantic_core import to_json
from sqlalchemy import (
    BigInteger,
    Boolean,
    Dialect,
    ForeignKey,
    Index,
    Integer,
    TypeDecorator,
    UniqueConstraint,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from logbook.database import Base


class Result(Base):
    """The columns from `started_at` on are the fields of `WorkoutData`."""

    __tablename__ = "results"
    __table_args__ = (
        UniqueConstraint("account_id", "workout_id"),
        UniqueConstraint("account_id", "change_number"),
        Index(None, "account_id", "local_date", "started_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("accounts.id", ondelete="CASCADE")
    )
    workout_id: Mapped[UUID]
    change_number: Mapped[int] = mapped_column(BigInteger)
    local_date: Mapped[date]
    splits: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, deferred=True)
    # Together they identify the complete series among the result's sample chunks.
    samples_updated_at: Mapped[datetime | None]
    sample_count: Mapped[int]

    started_at: Mapped[datetime]
    time_zone: Mapped[str]
    utc_offset_minutes: Mapped[int]
    has_time_of_day: Mapped[bool]
    machine_type: Mapped[str]
    machine_model_code: Mapped[int | None]
    kind: Mapped[str]
    structure: Mapped[str]
    source: Mapped[str]
    external_id: Mapped[str | None]
    includes_rest: Mapped[bool]
    plan_id: Mapped[str | None]
    ghost: Mapped[dict[str, int] | None] = mapped_column(JSONB(none_as_null=True))
    unreached_goal: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    name: Mapped[str]
    note: Mapped[str]
    total_time_tenths: Mapped[int]
    distance_m: Mapped[int]
    rest_time_tenths: Mapped[int]
    rest_distance_m: Mapped[int]
    stroke_count: Mapped[int | None]
    calories: Mapped[int | None]
    avg_pace500_tenths: Mapped[int | None]
    avg_watts: Mapped[int | None]
    avg_spm: Mapped[int | None]
    avg_hr: Mapped[int | None]
    max_hr: Mapped[int | None]
    drag_factor: Mapped[int | None]
    zone_seconds: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    zone_max_hr: Mapped[int]
    zone_thresholds_pct: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    state: Mapped[str]
    updated_at: Mapped[datetime]


class SampleArray(TypeDecorator[list[Any]]):
    """An array of integers or booleans that is sent to PostgreSQL as one literal.

    psycopg encodes a list element by element in Python, which would dominate an upload. For these
    element types, an array literal differs from JSON only in its brackets.
    """

    impl = ARRAY
    cache_ok = True

    def __init__(self, item_type: type[Integer | Boolean]) -> None:
        super().__init__(item_type)
        # Part of SQLAlchemy's statement cache key.
        self.item_type = item_type

    def bind_processor(self, dialect: Dialect) -> Callable[[list[Any] | None], str]:
        return lambda values: "{" + to_json(values).decode()[1:-1] + "}"


class SampleChunk(Base):
    """Consecutive samples of one series, as one array per field of `Sample`."""

    __tablename__ = "sample_chunks"

    result_id: Mapped[UUID] = mapped_column(
        ForeignKey("results.id", ondelete="CASCADE"), primary_key=True
    )
    series_updated_at: Mapped[datetime] = mapped_column(primary_key=True)
    series_length: Mapped[int] = mapped_column(primary_key=True)
    # Exclusive; a chunk starts at the previous chunk's `end_index`.
    end_index: Mapped[int] = mapped_column(primary_key=True)

    offset_tenths: Mapped[list[int]] = mapped_column(SampleArray(Integer))
    elapsed_tenths: Mapped[list[int]] = mapped_column(SampleArray(Integer))
    distance_dm: Mapped[list[int]] = mapped_column(SampleArray(Integer))
    interval_index: Mapped[list[int]] = mapped_column(SampleArray(Integer))
    is_rest: Mapped[list[bool]] = mapped_column(SampleArray(Boolean))
    is_stroke: Mapped[list[bool]] = mapped_column(SampleArray(Boolean))
    pace500_tenths: Mapped[list[int | None]] = mapped_column(SampleArray(Integer))
    watts: Mapped[list[int | None]] = mapped_column(SampleArray(Integer))
    spm: Mapped[list[int | None]] = mapped_column(SampleArray(Integer))
    hr: Mapped[list[int | None]] = mapped_column(SampleArray(Integer))
    ghost_gap_dm: Mapped[list[int | None]] = mapped_column(SampleArray(Integer))
