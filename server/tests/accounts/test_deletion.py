from dev.sample_data import build_samples
from logbook.archives.storage import get_account_directory
from logbook.database import Base
from tests.builders import PASSWORD, count_rows


def test_requires_the_password(browser):
    browser.submit_form("/account/delete", password="wrong")
    assert browser.is_signed_in()


def test_leaves_no_row_in_any_table(browser, phone, account):
    phone.create_result(samples=build_samples(5))
    browser.request_code()
    browser.submit_form("/archives/export")
    browser.submit_form("/forgot-password", email=account.email)
    browser.submit_form("/register", email=account.email, new_password=PASSWORD)
    assert all(count_rows(table) for table in Base.metadata.sorted_tables)
    browser.submit_form("/account/delete", password=PASSWORD)
    assert not any(count_rows(table) for table in Base.metadata.sorted_tables)


def test_deletes_archive_files(browser, account):
    browser.submit_form("/archives/export")
    assert get_account_directory(account.id).exists()
    browser.submit_form("/account/delete", password=PASSWORD)
    assert not get_account_directory(account.id).exists()


def test_keeps_the_results_of_another_account(browser, other_phone):
    result_id = other_phone.create_result()
    browser.submit_form("/account/delete", password=PASSWORD)
    assert other_phone.get_result(result_id).status_code == 200
