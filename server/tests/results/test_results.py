from datetime import UTC, datetime
from uuid import uuid4

import pytest

from dev.sample_data import build_samples, build_upload
from logbook.main import MAX_RESULT_REQUEST_BYTES
from logbook.results.models import Result
from logbook.results.workout import MAX_SPLIT_COUNT
from tests.builders import NEWER_INSTANT, OLDER_INSTANT, count_rows, edit_workout, run_concurrently

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/results"),
        ("POST", "/results"),
        ("GET", "/results/changes"),
        ("GET", "/results/{id}"),
        ("PUT", "/results/{id}"),
        ("POST", "/results/{id}/strokes"),
    ],
)
def test_anonymous_request_gets_401(client, method, path):
    assert client.request(method, path.format(id=uuid4())).status_code == 401


class TestCreateResult:
    def test_download_equals_the_upload(self, phone):
        upload = build_upload(
            kind="ghost",
            ghost={"distanceM": 2000, "targetTimeTenths": 4800},
            name="Été <&> 🚣",
            note="'; DROP TABLE results; --\nsecond line",
            planId=str(uuid4()),
            avgHr=None,
            updatedAt="2026-07-14T17:23:01.007Z",
        )
        samples = build_samples(50)
        samples[3] |= {"ghostGapDm": -120, "isRest": True, "watts": None}
        detail = phone.get_result(phone.create_result(upload, samples)).json()
        assert {name: detail[name] for name in upload} == upload
        assert detail["samples"] == samples

    def test_repeat_after_a_lost_reply_gets_409_with_the_stored_result(self, phone):
        upload = build_upload()
        created = phone.post_result(upload).json()
        response = phone.post_result(upload)
        assert (response.status_code, response.json()["result"]) == (409, created)

    def test_concurrent_uploads_store_one_result(self, phone):
        upload = build_upload()
        status_codes = run_concurrently(lambda: phone.post_result(upload).status_code)
        assert sorted(status_codes) == [201] + [409] * 7
        assert count_rows(Result) == 1

    def test_more_requests_than_threads_all_succeed(self, phone):
        status_codes = run_concurrently(lambda: phone.post_result(build_upload()).status_code, 70)
        assert set(status_codes) == {201}

    def test_similar_pieces_six_hours_apart_are_both_stored(self, phone):
        for hour, distance_m in ((8, 7076), (14, 7077)):
            started_at = datetime(2026, 7, 14, hour, tzinfo=UTC)
            phone.create_result(
                build_upload(distance_m=distance_m, time_tenths=18000, started_at=started_at)
            )
        matches = phone.find_results(distance=7076, time=18000)
        assert [match["workout"]["startedAt"][11:13] for match in matches] == ["08", "14"]

    @pytest.mark.parametrize(
        ("field", "value"),
        [
            ("kind", "demo"),
            ("state", "recording"),
            ("id", "not-a-uuid"),
            ("distanceM", -1),
            ("distanceM", 1.5),
            ("calories", 2**31),
            ("avgHr", 256),
            ("name", "n" * 101),
            ("note", "a\x00b"),
            ("zoneSeconds", [1, 2]),
            ("startedAt", "2026-07-14T17:15:00"),
            ("startedAt", "0001-01-01T00:00:00+14:00"),
        ],
    )
    def test_invalid_field_is_refused_by_name(self, phone, field, value):
        response = phone.post_result(edit_workout(build_upload(), **{field: value}))
        assert response.status_code == 422
        assert f"workout.{field}" in response.json()["message"]

    def test_too_many_splits_are_refused(self, phone):
        upload = build_upload()
        upload["splits"] = upload["splits"][:1] * (MAX_SPLIT_COUNT + 1)
        assert phone.post_result(upload).status_code == 422

    def test_malformed_json_is_refused(self, phone):
        response = phone.send_request("POST", "/results", content="{", headers=JSON_HEADERS)
        assert response.status_code == 422

    @pytest.mark.parametrize("is_chunked", [False, True])
    def test_oversized_body_gets_413(self, phone, is_chunked):
        body = b" " * (MAX_RESULT_REQUEST_BYTES + 1)
        content = iter([body]) if is_chunked else body
        response = phone.send_request("POST", "/results", content=content, headers=JSON_HEADERS)
        assert (response.status_code, response.json()["code"]) == (413, "too_large")


class TestFindResults:
    @pytest.mark.parametrize(
        ("query", "expected_count"),
        [
            ({"distance": 1999, "time": 4746}, 1),
            ({"distance": 2001, "time": 4766}, 1),
            ({"distance": 1998}, 0),
            ({"distance": 2002}, 0),
            ({"time": 4745}, 0),
            ({"time": 4767}, 0),
            ({"machine": "ski"}, 0),
            ({"date": "2026-07-15"}, 0),
        ],
        ids=str,
    )
    def test_matches_within_one_metre_and_one_second(self, phone, query, expected_count):
        phone.create_result()
        assert len(phone.find_results(**query)) == expected_count

    def test_date_is_local(self, phone):
        phone.create_result(build_upload(utcOffsetMinutes=600))
        assert len(phone.find_results(date="2026-07-15")) == 1


class TestUpdateResult:
    @pytest.mark.parametrize(
        ("updated_at", "expected_name"),
        [(NEWER_INSTANT, "New"), ("2026-07-14T17:15:00.000Z", "New"), (OLDER_INSTANT, "Old")],
    )
    def test_only_an_older_version_is_ignored(self, phone, updated_at, expected_name):
        upload = build_upload(name="Old")
        result_id = phone.create_result(upload)
        phone.put_result(result_id, edit_workout(upload, name="New", updatedAt=updated_at))
        assert phone.get_result(result_id).json()["workout"]["name"] == expected_name

    def test_replaces_the_splits(self, phone):
        upload = build_upload()
        result_id = phone.create_result(upload)
        phone.put_result(result_id, upload | {"splits": upload["splits"][:2]})
        assert phone.get_result(result_id).json()["splits"] == upload["splits"][:2]

    def test_keeps_the_samples(self, phone):
        upload = build_upload()
        result_id = phone.create_result(upload, build_samples(5))
        phone.put_result(result_id, edit_workout(upload, updatedAt=NEWER_INSTANT))
        assert phone.get_result(result_id).json()["samples"] == build_samples(5)

    def test_other_workout_uuid_is_refused(self, phone):
        assert phone.put_result(phone.create_result(), build_upload()).status_code == 422

    def test_unknown_result_gets_404(self, phone):
        assert phone.put_result(uuid4(), build_upload()).status_code == 404
