from concurrent.futures import ThreadPoolExecutor, wait

from sqlalchemy import update

from dev.sample_data import build_samples, build_upload
from logbook.accounts.models import Account
from logbook.database import open_transaction
from logbook.results.service import create_result
from logbook.results.workout import ResultUpload
from tests.builders import NEWER_INSTANT, edit_workout


def get_ids(page):
    return [result["id"] for result in page["results"]]


def test_pages_list_every_result_in_order(phone):
    result_ids = [phone.create_result() for _ in range(3)]
    first_page = phone.list_changes(limit=2)
    last_page = phone.list_changes(limit=2, after=first_page["cursor"])
    assert get_ids(first_page) + get_ids(last_page) == result_ids
    assert (first_page["hasMore"], last_page["hasMore"]) == (True, False)


def test_empty_page_keeps_the_cursor(phone):
    phone.create_result()
    cursor = phone.list_changes()["cursor"]
    assert phone.list_changes(after=cursor)["cursor"] == cursor


def test_total_count_follows_creation_and_deletion(phone, browser):
    result_ids = [phone.create_result() for _ in range(3)]
    browser.submit_form(f"/logbook/{result_ids[0]}/delete")
    assert phone.list_changes(limit=1)["totalCount"] == 2


def test_updated_result_is_listed_again(phone):
    upload = build_upload()
    result_id = phone.create_result(upload)
    cursor = phone.list_changes()["cursor"]
    phone.put_result(result_id, edit_workout(upload, updatedAt=NEWER_INSTANT))
    assert get_ids(phone.list_changes(after=cursor)) == [result_id]


def test_repeated_update_is_no_change(phone):
    upload = build_upload()
    result_id = phone.create_result(upload)
    cursor = phone.list_changes()["cursor"]
    phone.put_result(result_id, upload)
    assert get_ids(phone.list_changes(after=cursor)) == []


def test_result_is_listed_again_when_its_samples_arrive(phone):
    result_id = phone.create_result()
    cursor = phone.list_changes()["cursor"]
    phone.post_strokes(result_id, build_samples(5))
    assert get_ids(phone.list_changes(after=cursor)) == [result_id]


def test_slow_commit_is_not_skipped(phone, account):
    with ThreadPoolExecutor(1) as executor, open_transaction() as slow_session:
        upload = ResultUpload.model_validate(build_upload())
        slow_result = create_result(slow_session, account_id=account.id, upload=upload)
        slow_session.flush()
        later_upload = executor.submit(phone.create_result)
        wait([later_upload], timeout=0.5)
        page_before_commit = phone.list_changes()
    page_after_commit = phone.list_changes(after=page_before_commit["cursor"])
    listed_ids = get_ids(page_before_commit) + get_ids(page_after_commit)
    assert listed_ids == [str(slow_result.id), later_upload.result()]


def test_cursor_stays_valid_after_a_database_restore(phone, browser):
    lost_result_id = phone.create_result()
    cursor = phone.list_changes()["cursor"]
    browser.submit_form(f"/logbook/{lost_result_id}/delete")
    with open_transaction() as session:
        session.execute(update(Account).values(last_change_number=0))
    result_id = phone.create_result()
    assert get_ids(phone.list_changes(after=cursor)) == [result_id]
