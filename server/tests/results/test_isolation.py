"""`other_phone` and `other_browser` are signed in to an account that does not own the result."""

import pytest

from dev.sample_data import build_samples, build_upload
from tests.builders import NEWER_INSTANT, edit_workout
from tests.clients import get_page_text

UPLOAD = build_upload(name="Private row")


@pytest.fixture(autouse=True)
def result_id(phone):
    return phone.create_result(UPLOAD, build_samples(5))


def test_result_cannot_be_read(other_phone, result_id):
    assert other_phone.get_result(result_id).status_code == 404


def test_result_cannot_be_updated(other_phone, result_id):
    upload = edit_workout(UPLOAD, updatedAt=NEWER_INSTANT)
    assert other_phone.put_result(result_id, upload).status_code == 404


def test_samples_cannot_be_replaced(other_phone, result_id):
    assert other_phone.post_strokes(result_id, build_samples(9)).status_code == 404


def test_lookup_does_not_find_it(other_phone):
    assert other_phone.find_results() == []


def test_change_list_does_not_show_it(other_phone):
    assert other_phone.list_changes() == {
        "results": [],
        "cursor": 0,
        "hasMore": False,
        "totalCount": 0,
    }


def test_same_workout_uuid_creates_a_separate_result(other_phone, result_id):
    assert other_phone.create_result(UPLOAD) != result_id


def test_logbook_page_neither_lists_nor_counts_it(other_browser):
    text = get_page_text(other_browser.get("/logbook"))
    assert "Private row" not in text
    assert "Workouts 0" in text


@pytest.mark.parametrize("path", ["/logbook/{id}", "/logbook/{id}/delete"])
def test_its_pages_are_not_found(other_browser, result_id, path):
    assert other_browser.get(path.format(id=result_id)).status_code == 404


def test_result_cannot_be_deleted(phone, other_browser, result_id):
    assert other_browser.submit_form(f"/logbook/{result_id}/delete").status_code == 404
    assert phone.get_result(result_id).status_code == 200
