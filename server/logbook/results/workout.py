"""The workout document. It mirrors the app's src/domain/workout.ts."""

from datetime import UTC, datetime, timedelta
from typing import Annotated, Literal, TypeAlias
from uuid import UUID

from pydantic import (
    AfterValidator,
    AwareDatetime,
    ConfigDict,
    Field,
    PlainSerializer,
    StrictBool,
    StringConstraints,
    with_config,
)
from pydantic.alias_generators import to_camel
from typing_extensions import TypedDict

from logbook.schemas import ApiModel

MAX_SPLIT_COUNT = 5_000
# 24 hours with one sample per second and one per revolution at 145 rpm.
MAX_SAMPLE_COUNT = 300_000
MAX_TIME_TENTHS = 7 * 24 * 36_000
MAX_DISTANCE_M = 10_000_000
MAX_INTEGER = 2**31 - 1
EARLIEST_INSTANT = datetime(1970, 1, 1, tzinfo=UTC)
LATEST_INSTANT = datetime(2200, 1, 1, tzinfo=UTC)


def normalise_instant(instant: datetime) -> datetime:
    """Truncates to the app's precision, so that a stored instant equals the one it returns."""
    if not EARLIEST_INSTANT <= instant < LATEST_INSTANT:
        raise ValueError(f"year must be from {EARLIEST_INSTANT.year} to {LATEST_INSTANT.year - 1}")
    return instant.astimezone(UTC) - timedelta(microseconds=instant.microsecond % 1000)


def format_instant(instant: datetime) -> str:
    """The format of JavaScript's `Date.prototype.toISOString`."""
    return instant.isoformat(timespec="milliseconds").replace("+00:00", "Z")


Instant = Annotated[
    AwareDatetime,
    AfterValidator(normalise_instant),
    PlainSerializer(format_instant, when_used="json"),
]
Count = Annotated[int, Field(strict=True, ge=0, le=MAX_INTEGER)]
Tenths = Annotated[int, Field(strict=True, ge=0, le=MAX_TIME_TENTHS)]
Metres = Annotated[int, Field(strict=True, ge=0, le=MAX_DISTANCE_M)]
Uint8 = Annotated[int, Field(strict=True, ge=0, le=255)]
# PostgreSQL cannot store the character NUL.
Text = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
ShortText = Annotated[Text, StringConstraints(max_length=100)]

MachineType: TypeAlias = Literal["rower", "ski", "bike"]


class GhostTarget(ApiModel):
    distance_m: Metres
    target_time_tenths: Tenths


class Goal(ApiModel):
    type: Literal["time", "distance"]
    value: Count = Field(description="Seconds for `time`, metres for `distance`.")


class WorkoutData(ApiModel):
    """Time, distance, pace and power cover work only. Null means unknown."""

    id: UUID = Field(description="The workout's UUID, which is the idempotency key.")
    started_at: Instant
    time_zone: ShortText
    utc_offset_minutes: int = Field(strict=True, ge=-18 * 60, le=18 * 60)
    has_time_of_day: StrictBool
    machine_type: MachineType
    machine_model_code: Uint8 | None
    kind: Literal["free", "intervals", "ghost"]
    structure: Literal["open", "distance", "time", "calories", "intervals"]
    source: Literal["monitor", "seasonCsv", "strokeCsv", "tcx", "fit"]
    external_id: ShortText | None
    includes_rest: StrictBool
    plan_id: ShortText | None
    ghost: GhostTarget | None
    unreached_goal: Goal | None
    name: ShortText
    note: Annotated[Text, StringConstraints(max_length=2000)]
    total_time_tenths: Tenths
    distance_m: Metres
    rest_time_tenths: Tenths
    rest_distance_m: Metres
    stroke_count: Count | None
    calories: Count | None
    avg_pace500_tenths: Count | None
    avg_watts: Count | None
    avg_spm: Uint8 | None
    avg_hr: Uint8 | None
    max_hr: Uint8 | None
    drag_factor: Count | None
    zone_seconds: list[Count] = Field(min_length=7, max_length=7)
    zone_max_hr: Uint8
    zone_thresholds_pct: list[Uint8] = Field(min_length=6, max_length=6)
    state: Literal["interrupted", "complete"]
    updated_at: Instant


class Split(ApiModel):
    index: Count
    is_rest: StrictBool
    role: Literal["warmup", "work", "cooldown"]
    time_tenths: Tenths
    distance_m: Metres
    avg_pace500_tenths: Count | None
    avg_watts: Count | None
    spm: Uint8 | None
    hr: Uint8 | None
    target_type: Literal["time", "distance"] | None
    target_value: Count | None
    is_target_met: StrictBool | None


# A dictionary, because a workout has thousands and model instances cost several times as much.
@with_config(ConfigDict(alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True))
class Sample(TypedDict):
    offset_tenths: Count
    elapsed_tenths: Tenths
    distance_dm: Count
    interval_index: Count
    is_rest: StrictBool
    is_stroke: StrictBool
    pace500_tenths: Count | None
    watts: Count | None
    spm: Uint8 | None
    hr: Uint8 | None
    ghost_gap_dm: Annotated[int, Field(strict=True, ge=-MAX_INTEGER, le=MAX_INTEGER)] | None


class ResultUpload(ApiModel):
    workout: WorkoutData
    splits: list[Split] = Field(max_length=MAX_SPLIT_COUNT, fail_fast=True)


class WorkoutDetail(ResultUpload):
    """The document that an archive holds for each result."""

    samples: list[Sample] = Field(max_length=MAX_SAMPLE_COUNT, fail_fast=True)
