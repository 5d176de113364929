import pytest

from dev.sample_data import build_samples
from logbook.results.models import SampleChunk
from logbook.results.schemas import MAX_SAMPLES_PER_REQUEST
from logbook.results.workout import MAX_SAMPLE_COUNT
from tests.builders import NEWER_INSTANT, OLDER_INSTANT, count_rows, run_concurrently

SAMPLES = build_samples(10)
OTHER_SAMPLES = build_samples(6, seed=1)


@pytest.fixture
def result_id(phone):
    return phone.create_result()


def get_samples(phone, result_id):
    return phone.get_result(result_id).json()["samples"]


def post_part(phone, result_id, start_index, end_index):
    part = SAMPLES[start_index:end_index]
    return phone.post_strokes(result_id, part, startIndex=start_index, totalCount=len(SAMPLES))


def test_receipt_has_the_stored_sample_count(phone, result_id):
    assert phone.post_strokes(result_id, SAMPLES).json()["result"]["sampleCount"] == 10


def test_concurrent_repeats_store_the_series_once(phone, result_id):
    status_codes = run_concurrently(lambda: phone.post_strokes(result_id, SAMPLES).status_code)
    assert set(status_codes) == {200}
    assert get_samples(phone, result_id) == SAMPLES


def test_overlapping_parts_form_one_series(phone, result_id):
    for start_index, end_index in ((0, 4), (0, 4), (2, 7), (7, 10)):
        post_part(phone, result_id, start_index, end_index)
    assert get_samples(phone, result_id) == SAMPLES


def test_restarted_upload_is_told_where_to_continue(phone, result_id):
    post_part(phone, result_id, 0, 7)
    assert post_part(phone, result_id, 0, 2).json()["nextIndex"] == 7


def test_delayed_first_part_does_not_truncate_the_series(phone, result_id):
    phone.post_strokes(result_id, SAMPLES)
    post_part(phone, result_id, 0, 4)
    assert get_samples(phone, result_id) == SAMPLES


def test_gap_is_refused(phone, result_id):
    response = post_part(phone, result_id, 4, 10)
    assert (response.status_code, response.json()["code"]) == (409, "sample_gap")


def test_incomplete_series_leaves_the_stored_one(phone, result_id):
    phone.post_strokes(result_id, OTHER_SAMPLES, updatedAt=OLDER_INSTANT)
    post_part(phone, result_id, 0, 9)
    assert get_samples(phone, result_id) == OTHER_SAMPLES


def test_newer_series_replaces_a_longer_one(phone, result_id):
    phone.post_strokes(result_id, SAMPLES)
    phone.post_strokes(result_id, OTHER_SAMPLES, updatedAt=NEWER_INSTANT)
    assert get_samples(phone, result_id) == OTHER_SAMPLES


def test_longer_series_replaces_one_of_the_same_instant(phone, result_id):
    phone.post_strokes(result_id, OTHER_SAMPLES)
    phone.post_strokes(result_id, SAMPLES)
    assert get_samples(phone, result_id) == SAMPLES


def test_replaced_series_is_deleted(phone, result_id):
    phone.post_strokes(result_id, SAMPLES)
    phone.post_strokes(result_id, OTHER_SAMPLES, updatedAt=NEWER_INSTANT)
    assert count_rows(SampleChunk) == 1


def test_older_series_is_ignored(phone, result_id):
    phone.post_strokes(result_id, OTHER_SAMPLES)
    phone.post_strokes(result_id, SAMPLES, updatedAt=OLDER_INSTANT)
    assert get_samples(phone, result_id) == OTHER_SAMPLES


def test_series_of_24_hours_is_stored(phone, result_id):
    samples = build_samples(86_400 + 24 * 60 * 25, distance_m=300_000, time_tenths=864_000)
    for index in range(0, len(samples), MAX_SAMPLES_PER_REQUEST):
        part = samples[index : index + MAX_SAMPLES_PER_REQUEST]
        phone.post_strokes(result_id, part, startIndex=index, totalCount=len(samples))
    assert get_samples(phone, result_id) == samples


@pytest.mark.parametrize(
    ("samples", "overrides"),
    [
        pytest.param(SAMPLES, {"totalCount": MAX_SAMPLE_COUNT + 1}, id="series too long"),
        pytest.param(SAMPLES[:1] * (MAX_SAMPLES_PER_REQUEST + 1), {}, id="part too long"),
        pytest.param(SAMPLES, {"totalCount": 9}, id="part longer than series"),
        pytest.param([], {}, id="empty"),
        pytest.param([SAMPLES[0] | {"hr": "140"}], {}, id="text for a number"),
    ],
)
def test_invalid_upload_is_refused(phone, result_id, samples, overrides):
    assert phone.post_strokes(result_id, samples, **overrides).status_code == 422
