import pytest

from logbook.accounts.forms import PASSWORD_LIMIT_PER_EMAIL
from logbook.accounts.models import PasswordReset
from tests.builders import NEW_PASSWORD, PASSWORD, create_account, expire_rows
from tests.clients import Browser, exchange_code, refresh_tokens


@pytest.fixture
def reset_link(anonymous_browser, account, mails):
    anonymous_browser.submit_form("/forgot-password", email=account.email)
    return mails[0].links[0]


def change_password(browser, current_password=PASSWORD):
    return browser.submit_form("/account", password=current_password, new_password=NEW_PASSWORD)


class TestReset:
    def test_answer_is_the_same_for_a_known_address(self, anonymous_browser):
        unknown = anonymous_browser.submit_form("/forgot-password", email="new@example.org")
        create_account("new@example.org")
        known = anonymous_browser.submit_form("/forgot-password", email="new@example.org")
        assert (known.status_code, known.text) == (unknown.status_code, unknown.text)

    def test_unknown_address_gets_no_mail(self, anonymous_browser, mails):
        anonymous_browser.submit_form("/forgot-password", email="new@example.org")
        assert mails == []

    def test_link_ignores_the_host_header(self, anonymous_browser, account, mails):
        anonymous_browser.base_url = "https://example.org"
        anonymous_browser.submit_form("/forgot-password", email=account.email)
        assert mails[0].links[0].startswith("https://testserver/")

    def test_new_password_replaces_the_old_one(self, anonymous_browser, account, reset_link):
        anonymous_browser.submit_form(reset_link, new_password=NEW_PASSWORD)
        assert anonymous_browser.sign_in(account.email, PASSWORD).status_code == 422
        assert anonymous_browser.sign_in(account.email, NEW_PASSWORD).status_code == 303

    def test_ends_other_sign_ins(self, anonymous_browser, browser, phone, reset_link):
        anonymous_browser.submit_form(reset_link, new_password=NEW_PASSWORD)
        assert (browser.is_signed_in(), phone.is_signed_in()) == (False, False)

    def test_lifts_the_limit_on_password_attempts(self, anonymous_browser, account, reset_link):
        for _ in range(PASSWORD_LIMIT_PER_EMAIL.max_attempts):
            PASSWORD_LIMIT_PER_EMAIL.count_attempt(account.email)
        anonymous_browser.submit_form(reset_link, new_password=NEW_PASSWORD)
        assert anonymous_browser.sign_in(account.email, NEW_PASSWORD).status_code == 303

    def test_link_works_once(self, anonymous_browser, reset_link):
        anonymous_browser.submit_form(reset_link, new_password=NEW_PASSWORD)
        assert anonymous_browser.get(reset_link).status_code == 410

    def test_link_survives_a_short_password(self, anonymous_browser, reset_link):
        assert anonymous_browser.submit_form(reset_link, new_password="short").status_code == 422
        assert anonymous_browser.get(reset_link).status_code == 200

    def test_expired_link_is_refused(self, anonymous_browser, reset_link):
        expire_rows(PasswordReset)
        assert anonymous_browser.get(reset_link).status_code == 410


class TestChange:
    def test_anonymous_user_is_sent_to_sign_in(self, anonymous_browser):
        assert change_password(anonymous_browser).headers["location"] == "/sign-in"

    def test_requires_the_current_password(self, browser):
        assert change_password(browser, "wrong").status_code == 422

    def test_new_password_signs_in(self, browser, anonymous_browser, account):
        change_password(browser)
        assert anonymous_browser.sign_in(account.email, NEW_PASSWORD).status_code == 303

    def test_only_this_browser_stays_signed_in(self, app, browser, account):
        with Browser(app) as second_browser:
            second_browser.sign_in(account.email)
            change_password(browser)
            assert (browser.is_signed_in(), second_browser.is_signed_in()) == (True, False)

    def test_revokes_refresh_tokens(self, client, browser, phone):
        change_password(browser)
        assert refresh_tokens(client, phone.refresh_token).status_code == 400

    def test_revokes_unused_codes(self, client, browser):
        code = browser.request_code()
        change_password(browser)
        assert exchange_code(client, code).status_code == 400

    def test_other_account_stays_signed_in(self, browser, other_browser, other_phone):
        change_password(browser)
        assert (other_browser.is_signed_in(), other_phone.is_signed_in()) == (True, True)

    def test_owner_is_told_by_mail(self, browser, mails):
        change_password(browser)
        assert [mail.subject for mail in mails] == ["Your Splitline password was changed"]
