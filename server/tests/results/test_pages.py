import re
from datetime import UTC, datetime

import pytest

from dev.sample_data import build_interval_upload, build_samples, build_upload
from logbook.results import listing
from logbook.results.models import Result, SampleChunk
from tests.builders import count_rows
from tests.clients import get_page_text


class TestLogbook:
    def test_anonymous_user_is_sent_to_sign_in(self, anonymous_browser):
        assert anonymous_browser.get("/logbook").headers["location"] == "/sign-in"

    def test_empty_logbook_says_what_to_do(self, browser):
        assert "No workouts yet" in get_page_text(browser.get("/logbook"))

    def test_totals_include_rest_distance(self, phone, browser):
        phone.create_result(build_upload(distance_m=20_000, time_tenths=49_102, restDistanceM=246))
        phone.create_result(build_upload(distance_m=2000, time_tenths=4800))
        assert "22,246 m Workouts 2 Time 1 h 29 min" in get_page_text(browser.get("/logbook"))

    def test_machine_filter_hides_other_machines(self, phone, browser):
        phone.create_result(build_upload(name="Morning row"))
        phone.create_result(build_upload(name="Evening ski", machineType="ski"))
        text = get_page_text(browser.get("/logbook?machine=ski"))
        assert ("Evening ski" in text, "Morning row" in text) == (True, False)

    @pytest.mark.parametrize(("page", "expected"), [(1, "Day 2"), (2, "Day 1"), (99, "Day 1")])
    def test_pages_go_from_newest_to_oldest(self, phone, browser, monkeypatch, page, expected):
        monkeypatch.setattr(listing, "PAGE_SIZE", 1)
        for day in (1, 2):
            started_at = datetime(2026, 7, day, tzinfo=UTC)
            phone.create_result(build_upload(name=f"Day {day}", started_at=started_at))
        assert expected in get_page_text(browser.get(f"/logbook?page={page}"))

    @pytest.mark.parametrize(
        ("fields", "expected_title"),
        [
            ({"structure": "open", "machineType": "bike"}, "Free ride"),
            ({"structure": "time", "time_tenths": 18_000}, "30 min"),
            ({"structure": "calories", "calories": 21}, "21 kcal"),
            ({"structure": "intervals"}, "5 × 400 m"),
            ({"structure": "intervals", "distance_m": 4025, "time_tenths": 9000}, "5 × 3 min"),
            ({"structure": "intervals", "distance_m": 4025, "time_tenths": 9015}, "5 × 805 m"),
            ({"kind": "ghost"}, "Ghost race"),
            ({"unreachedGoal": {"type": "distance", "value": 5000}}, "5,000 m"),
            ({"unreachedGoal": {"type": "time", "value": 1800}}, "30 min"),
        ],
    )
    def test_unnamed_workout_gets_a_title(self, phone, browser, fields, expected_title):
        phone.create_result(build_upload(**fields))
        assert f"{expected_title} Tue 14" in get_page_text(browser.get("/logbook"))


class TestResult:
    def test_start_is_shown_in_local_time(self, phone, browser):
        result_id = phone.create_result(build_upload(utcOffsetMinutes=-420))
        assert "14 Jul 2026, 10:15" in get_page_text(browser.get(f"/logbook/{result_id}"))

    def test_splits_show_rests_and_targets(self, phone, browser):
        result_id = phone.create_result(build_interval_upload([1182, 1213]))
        text = get_page_text(browser.get(f"/logbook/{result_id}"))
        assert re.search(r"1 1:58.2 .* On target .* Rest 1:00.0 .* 2 2:01.3 .* Target missed", text)

    def test_bike_pace_is_per_1000_m(self, phone, browser):
        upload = build_upload(machineType="bike", distance_m=12_000, time_tenths=17_543)
        response = browser.get(f"/logbook/{phone.create_result(upload)}")
        assert "Pace /1000 m 2:26.1" in get_page_text(response)

    @pytest.mark.parametrize("path", ["/logbook", "/logbook/{id}", "/logbook/{id}/delete"])
    def test_markup_in_a_name_or_note_stays_text(self, phone, browser, path):
        result_id = phone.create_result(build_upload(name="<b>name</b>", note="<b>note</b>"))
        html = browser.get(path.format(id=result_id)).text
        assert ("&lt;b&gt;name" in html, "<b>" in html) == (True, False)

    def test_deletion_removes_the_result_and_its_samples(self, phone, browser):
        result_id = phone.create_result(samples=build_samples(5))
        browser.submit_form(f"/logbook/{result_id}/delete")
        assert (count_rows(Result), count_rows(SampleChunk)) == (0, 0)
