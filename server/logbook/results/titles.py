from logbook.results.models import Result
from logbook.web.formatting import format_number, format_time

OPEN_TITLES = {"rower": "Free row", "ski": "Free ski", "bike": "Free ride"}


def build_title(result: Result) -> str:
    """The workout's name, or a title derived from its structure."""
    if result.name:
        return result.name
    if result.kind == "ghost":
        return "Ghost race"
    if result.structure == "intervals":
        return "Intervals"
    if result.structure == "distance":
        return f"{format_number(result.distance_m)} m"
    if result.structure == "time":
        return format_time(result.total_time_tenths).removesuffix(".0")
    if result.structure == "calories" and result.calories:
        return f"{format_number(result.calories)} kcal"
    return OPEN_TITLES[result.machine_type]
