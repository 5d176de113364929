"""Titles as the app's src/i18n/format/titles.ts builds them."""

from logbook.results.models import Result
from logbook.web.formatting import TENTHS_PER_MINUTE, format_number, format_time

OPEN_TITLES = {"rower": "Free row", "ski": "Free ski", "bike": "Free ride"}


def format_time_goal(tenths: int) -> str:
    if tenths % TENTHS_PER_MINUTE == 0:
        return f"{tenths // TENTHS_PER_MINUTE} min"
    return format_time(tenths).partition(".")[0]


def build_intervals_title(result: Result) -> str:
    """A split does not record whether its goal was a distance or a time; the equal one is taken."""
    repeats = [split for split in result.splits if split["role"] == "work" and not split["is_rest"]]
    distances = {split["distance_m"] for split in repeats}
    times = {split["time_tenths"] for split in repeats}
    is_by_time = len(times) == 1 and min(times) % 10 == 0
    is_by_distance = len(distances) == 1 and (min(distances) % 50 == 0 or not is_by_time)
    if len(repeats) > 1 and is_by_distance:
        return f"{len(repeats)} × {format_number(min(distances))} m"
    if len(repeats) > 1 and is_by_time:
        return f"{len(repeats)} × {format_time_goal(min(times))}"
    return "Intervals"


def build_title(result: Result) -> str:
    """The workout's name, or a title derived from its structure."""
    if result.name:
        return result.name
    if result.kind == "ghost":
        return "Ghost race"
    if goal := result.unreached_goal:
        if goal["type"] == "time":
            return format_time_goal(goal["value"] * 10)
        return f"{format_number(goal['value'])} m"
    if result.structure == "intervals":
        return build_intervals_title(result)
    if result.structure == "distance":
        return f"{format_number(result.distance_m)} m"
    if result.structure == "time":
        return format_time_goal(result.total_time_tenths)
    if result.structure == "calories" and result.calories:
        return f"{format_number(result.calories)} kcal"
    return OPEN_TITLES[result.machine_type]
