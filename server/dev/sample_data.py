"""Generated workouts in the API's JSON shape, for the seed, the benchmarks and the tests."""

from datetime import UTC, datetime
from random import Random
from typing import Any
from uuid import uuid4

from logbook.results.workout import format_instant

Json = dict[str, Any]

DEFAULT_START = datetime(2026, 7, 14, 17, 15, tzinfo=UTC)
SPLIT_COUNT = 5
WORK_ONLY_FIELDS = ("avgPace500Tenths", "avgWatts", "spm")


def compute_watts(pace500_tenths: int) -> int:
    return round(2.8 / (pace500_tenths / 5000) ** 3)


def build_workout(
    *,
    distance_m: int = 2000,
    time_tenths: int = 4756,
    started_at: datetime = DEFAULT_START,
    **overrides: object,
) -> Json:
    pace = time_tenths * 500 // distance_m
    return {
        "id": str(uuid4()),
        "startedAt": format_instant(started_at),
        "timeZone": "UTC",
        "utcOffsetMinutes": 0,
        "hasTimeOfDay": True,
        "machineType": "rower",
        "machineModelCode": 0,
        "kind": "free",
        "structure": "distance",
        "source": "monitor",
        "externalId": None,
        "includesRest": False,
        "planId": None,
        "ghost": None,
        "unreachedGoal": None,
        "name": "",
        "note": "",
        "totalTimeTenths": time_tenths,
        "distanceM": distance_m,
        "restTimeTenths": 0,
        "restDistanceM": 0,
        "strokeCount": time_tenths // 25,
        "calories": time_tenths // 40,
        "avgPace500Tenths": pace,
        "avgWatts": compute_watts(pace * 2 if overrides.get("machineType") == "bike" else pace),
        "avgSpm": 24,
        "avgHr": 152,
        "maxHr": 171,
        "dragFactor": 124,
        "zoneSeconds": [time_tenths * share // 1000 for share in (2, 5, 13, 42, 30, 8, 0)],
        "zoneMaxHr": 190,
        "zoneThresholdsPct": [50, 60, 70, 80, 88, 95],
        "state": "complete",
        "updatedAt": format_instant(started_at),
    } | overrides


def build_splits(workout: Json) -> list[Json]:
    return [
        {
            "index": index,
            "isRest": False,
            "role": "work",
            "timeTenths": workout["totalTimeTenths"] // SPLIT_COUNT,
            "distanceM": workout["distanceM"] // SPLIT_COUNT,
            "avgPace500Tenths": workout["avgPace500Tenths"],
            "avgWatts": workout["avgWatts"],
            "spm": 22 + index,
            "hr": 140 + 6 * index,
            "targetType": None,
            "targetValue": None,
            "isTargetMet": None,
        }
        for index in range(SPLIT_COUNT)
    ]


def build_upload(**overrides: Any) -> Json:
    workout = build_workout(**overrides)
    return {"workout": workout, "splits": build_splits(workout)}


def build_interval_upload(interval_times_tenths: list[int], **overrides: Any) -> Json:
    """Intervals of 500 m with a target of 2:00 and rests of 1:00."""
    target_tenths, rest_tenths = 1200, 600
    workout = build_workout(
        distance_m=500 * len(interval_times_tenths),
        time_tenths=sum(interval_times_tenths),
        kind="intervals",
        structure="intervals",
        restTimeTenths=rest_tenths * len(interval_times_tenths),
        **overrides,
    )
    template = build_splits(workout)[0]
    splits = []
    for time_tenths in interval_times_tenths:
        work = {
            "timeTenths": time_tenths,
            "distanceM": 500,
            "avgPace500Tenths": time_tenths,
            "targetType": "time",
            "targetValue": target_tenths,
            "isTargetMet": time_tenths <= target_tenths,
        }
        rest = {"isRest": True, "timeTenths": rest_tenths, "distanceM": 0}
        splits += [template | work, template | rest | dict.fromkeys(WORK_ONLY_FIELDS)]
    return {"workout": workout, "splits": [s | {"index": i} for i, s in enumerate(splits)]}


def build_samples(
    sample_count: int, *, seed: int = 0, distance_m: int = 2000, time_tenths: int = 4756
) -> list[Json]:
    """Evenly spaced, and ending at `distance_m` and `time_tenths`."""
    random = Random(seed)
    samples = []
    for index in range(1, sample_count + 1):
        pace = time_tenths * 500 // distance_m + random.randint(-15, 15)
        samples.append(
            {
                "offsetTenths": time_tenths * index // sample_count,
                "elapsedTenths": time_tenths * index // sample_count,
                "distanceDm": distance_m * 10 * index // sample_count,
                "intervalIndex": 0,
                "isRest": False,
                "isStroke": index % 7 in (0, 3),
                "pace500Tenths": pace,
                "watts": compute_watts(pace),
                "spm": random.randint(23, 25),
                "hr": None if index == 1 else 135 + 33 * index // sample_count,
                "ghostGapDm": None,
            }
        )
    return samples
