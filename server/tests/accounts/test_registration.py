import pytest
from sqlalchemy import select

from logbook.accounts.forms import MAIL_LIMIT_PER_EMAIL
from logbook.accounts.models import Account, Registration
from logbook.database import open_transaction
from tests.builders import NEW_PASSWORD, PASSWORD, count_rows, create_account, expire_rows
from tests.clients import build_authorization_path, get_page_text

EMAIL = "new@example.org"


def submit_registration(browser, email=EMAIL, password=PASSWORD):
    return browser.submit_form("/register", email=email, new_password=password)


@pytest.fixture
def confirmation_link(anonymous_browser, mails):
    submit_registration(anonymous_browser)
    return mails[0].links[0]


class TestRegister:
    def test_mail_goes_to_the_normalised_address(self, anonymous_browser, mails):
        submit_registration(anonymous_browser, " New@Example.ORG ")
        assert [mail.to for mail in mails] == [EMAIL]

    def test_password_is_stored_as_an_argon2id_hash(self, confirmation_link):
        with open_transaction() as session:
            assert session.scalar(select(Registration.password_hash)).startswith("$argon2id$")

    def test_unconfirmed_address_cannot_sign_in(self, anonymous_browser, confirmation_link):
        assert anonymous_browser.sign_in(EMAIL).status_code == 422

    def test_answer_is_the_same_for_a_known_address(self, anonymous_browser):
        unknown = submit_registration(anonymous_browser)
        create_account(EMAIL)
        known = submit_registration(anonymous_browser)
        assert (known.status_code, known.text) == (unknown.status_code, unknown.text)

    def test_known_address_gets_no_confirmation_link(self, anonymous_browser, account, mails):
        submit_registration(anonymous_browser, account.email)
        assert mails[0].links == ["https://testserver/sign-in"]

    @pytest.mark.parametrize(
        ("email", "password", "expected_message"),
        [
            ("no-at-sign", PASSWORD, "Enter an email address"),
            ("a@example.org\r\nBcc: b@example.org", PASSWORD, "Enter an email address"),
            (EMAIL, "p" * 9, "Use at least 10 characters"),
            (EMAIL, "p" * 5000, "Use at most 256 characters"),
        ],
        ids=["malformed address", "line break", "short password", "long password"],
    )
    def test_invalid_field_is_explained(self, anonymous_browser, email, password, expected_message):
        response = submit_registration(anonymous_browser, email, password)
        assert expected_message in get_page_text(response)

    def test_address_is_kept_after_an_error(self, anonymous_browser):
        assert f'value="{EMAIL}"' in submit_registration(anonymous_browser, password="").text

    def test_mails_to_one_address_are_limited(self, anonymous_browser):
        for _ in range(MAIL_LIMIT_PER_EMAIL.max_attempts):
            MAIL_LIMIT_PER_EMAIL.count_attempt(EMAIL)
        assert submit_registration(anonymous_browser).status_code == 429


class TestConfirm:
    def test_opening_the_link_creates_no_account(self, anonymous_browser, confirmation_link):
        assert anonymous_browser.get(confirmation_link).status_code == 200
        assert count_rows(Account) == 0

    def test_password_confirms_and_signs_in(self, anonymous_browser, confirmation_link):
        anonymous_browser.submit_form(confirmation_link, password=PASSWORD)
        assert anonymous_browser.is_signed_in()

    def test_wrong_password_creates_no_account(self, anonymous_browser, confirmation_link):
        anonymous_browser.submit_form(confirmation_link, password=NEW_PASSWORD)
        assert count_rows(Account) == 0

    def test_continues_the_sign_in_of_the_app(self, anonymous_browser, confirmation_link):
        anonymous_browser.get(build_authorization_path())
        response = anonymous_browser.submit_form(confirmation_link, password=PASSWORD)
        assert response.headers["location"] == build_authorization_path()

    def test_link_works_once(self, anonymous_browser, confirmation_link):
        anonymous_browser.submit_form(confirmation_link, password=PASSWORD)
        assert anonymous_browser.get(confirmation_link).status_code == 410

    def test_expired_link_is_refused(self, anonymous_browser, confirmation_link):
        expire_rows(Registration)
        assert anonymous_browser.get(confirmation_link).status_code == 410

    def test_link_cannot_take_over_an_existing_account(self, anonymous_browser, confirmation_link):
        create_account(EMAIL)
        response = anonymous_browser.submit_form(confirmation_link, password=PASSWORD)
        assert response.status_code == 410
