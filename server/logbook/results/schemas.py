from datetime import date
from typing import Self
from uuid import UUID

from pydantic import BaseModel, Field, model_validator

from logbook.results.workout import (
    MAX_DISTANCE_M,
    MAX_SAMPLE_COUNT,
    MAX_TIME_TENTHS,
    Count,
    Instant,
    MachineType,
    Sample,
    Split,
    WorkoutData,
)
from logbook.schemas import ApiModel, ErrorResponse

MAX_SAMPLES_PER_REQUEST = 10_000


class ResultSummary(ApiModel):
    id: UUID = Field(description="The result's id on this server; not the workout's UUID.")
    workout: WorkoutData
    sample_count: int = Field(description="Length of the stored series; 0 until one is complete.")
    samples_updated_at: Instant | None = Field(
        description="The `updatedAt` with which the stored series was uploaded."
    )


class ResultDetail(ResultSummary):
    splits: list[Split]
    samples: list[Sample]


class DuplicateResultResponse(ErrorResponse):
    result: ResultSummary = Field(description="The result that already has this workout UUID.")


class MatchQuery(BaseModel):
    local_date: date = Field(
        alias="date", description="Local date of the start: `startedAt` plus `utcOffsetMinutes`."
    )
    machine: MachineType
    distance: int = Field(ge=0, le=MAX_DISTANCE_M, description="Work metres; matches within 1.")
    time: int = Field(ge=0, le=MAX_TIME_TENTHS, description="Work tenths; matches within 10.")


class ResultMatches(ApiModel):
    results: list[ResultSummary]


class ChangePage(ApiModel):
    results: list[ResultSummary] = Field(description="In the order of their last change.")
    cursor: int = Field(description="Pass as `after` next time, also after the last page.")
    has_more: bool
    total_count: int = Field(description="Number of results in the whole logbook.")


class StrokesUpload(ApiModel):
    """A consecutive part of the series that `updatedAt` and `totalCount` identify."""

    updated_at: Instant = Field(description="The `updatedAt` of the workout that has the series.")
    total_count: int = Field(strict=True, ge=1, le=MAX_SAMPLE_COUNT)
    start_index: Count = Field(description="Index of `samples[0]` in the series.")
    samples: list[Sample] = Field(min_length=1, max_length=MAX_SAMPLES_PER_REQUEST, fail_fast=True)

    @model_validator(mode="after")
    def validate_range(self) -> Self:
        if self.start_index + len(self.samples) > self.total_count:
            raise ValueError("startIndex plus the length of samples exceeds totalCount")
        return self


class StrokesReceipt(ApiModel):
    next_index: int = Field(
        description="The `startIndex` to send next; equals `totalCount` if nothing is missing."
    )
    result: ResultSummary
