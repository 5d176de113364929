"""Number formats of the pages; they match the app's defaults."""

from datetime import datetime

from logbook.clock import get_current_time

TENTHS_PER_MINUTE = 600
MISSING_VALUE = "–"


def format_number(value: int | None) -> str:
    return MISSING_VALUE if value is None else f"{value:,}"


def format_time(tenths: int) -> str:
    """`M:SS.t`, or `H:MM:SS.t` from one hour."""
    total_minutes, remainder = divmod(tenths, TENTHS_PER_MINUTE)
    hours, minutes = divmod(total_minutes, 60)
    prefix = f"{hours}:{minutes:02}" if hours else str(minutes)
    return f"{prefix}:{remainder // 10:02}.{remainder % 10}"


def format_duration(tenths: int) -> str:
    hours, minutes = divmod(tenths // TENTHS_PER_MINUTE, 60)
    return f"{hours:,} h {minutes} min" if hours else f"{minutes} min"


def format_age(instant: datetime) -> str:
    tenths = int((get_current_time() - instant).total_seconds() * 10)
    return f"{format_duration(tenths)} ago" if tenths >= TENTHS_PER_MINUTE else "Just now"


def format_pace(time_tenths: int, distance_m: int, pace_distance_m: int) -> str:
    """Truncated to tenths, as on the monitor."""
    if distance_m == 0 or time_tenths == 0:
        return MISSING_VALUE
    return format_time(time_tenths * pace_distance_m // distance_m)
