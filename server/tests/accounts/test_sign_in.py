from uuid import uuid4

import pytest

from logbook.accounts.forms import PASSWORD_LIMIT_PER_EMAIL, PASSWORD_LIMIT_PER_IP
from logbook.accounts.models import BrowserSession
from logbook.main import ROUTERS, create_app
from tests.builders import PASSWORD, create_account, expire_rows
from tests.clients import Browser, get_page_text

FORM_PATHS = [
    route.path
    for router in ROUTERS
    if not router.include_in_schema
    for route in router.routes
    if "POST" in route.methods
]


def exhaust_password_attempts(browser, email):
    for _ in range(PASSWORD_LIMIT_PER_EMAIL.max_attempts):
        browser.sign_in(email, "wrong")


class TestSignIn:
    def test_correct_password_opens_the_logbook(self, anonymous_browser, account):
        assert anonymous_browser.sign_in(account.email.upper()).headers["location"] == "/logbook"

    @pytest.mark.parametrize("password", ["wrong", "", "p" * 5000], ids=len)
    def test_wrong_password_is_refused(self, anonymous_browser, account, password):
        assert anonymous_browser.sign_in(account.email, password).status_code == 422

    def test_answer_is_the_same_for_a_known_address(self, anonymous_browser):
        unknown = anonymous_browser.sign_in("new@example.org", "wrong")
        create_account("new@example.org")
        known = anonymous_browser.sign_in("new@example.org", "wrong")
        assert (known.status_code, known.text) == (unknown.status_code, unknown.text)

    def test_expired_session_is_signed_out(self, browser):
        expire_rows(BrowserSession)
        assert not browser.is_signed_in()

    def test_sign_out_invalidates_a_copy_of_the_cookie(self, browser, anonymous_browser):
        anonymous_browser.cookies.update(browser.cookies)
        assert anonymous_browser.is_signed_in()
        browser.submit_form("/sign-out")
        assert not anonymous_browser.is_signed_in()


class TestRateLimits:
    def test_limit_on_an_address_holds_on_another_instance(self, anonymous_browser, account):
        exhaust_password_attempts(anonymous_browser, account.email)
        with Browser(create_app()) as second_instance:
            assert second_instance.sign_in(account.email).status_code == 429

    def test_page_says_when_to_try_again(self, anonymous_browser, account):
        exhaust_password_attempts(anonymous_browser, account.email)
        assert "Try again in 15 min" in get_page_text(anonymous_browser.sign_in(account.email))

    def test_other_address_is_unaffected(self, anonymous_browser, account, other_account):
        exhaust_password_attempts(anonymous_browser, account.email)
        assert anonymous_browser.sign_in(other_account.email).status_code == 303

    def test_ip_address_is_limited(self, anonymous_browser, account):
        for _ in range(PASSWORD_LIMIT_PER_IP.max_attempts):
            PASSWORD_LIMIT_PER_IP.count_attempt("testclient")
        assert anonymous_browser.sign_in(account.email).status_code == 429

    def test_successful_sign_ins_do_not_count(self, anonymous_browser, account):
        for _ in range(PASSWORD_LIMIT_PER_EMAIL.max_attempts):
            anonymous_browser.sign_in(account.email)
        assert anonymous_browser.sign_in(account.email).status_code == 303


class TestCsrf:
    @pytest.mark.parametrize("path", FORM_PATHS)
    def test_every_form_refuses_the_token_of_another_session(self, browser, other_browser, path):
        browser.get_csrf_token()
        form = {"csrf_token": other_browser.get_csrf_token()}
        assert browser.post(path.format(result_id=uuid4()), data=form).status_code == 403

    def test_form_without_a_session_is_refused(self, anonymous_browser, account):
        form = {"email": account.email, "password": PASSWORD, "csrf_token": ""}
        assert anonymous_browser.post("/sign-in", data=form).status_code == 403
