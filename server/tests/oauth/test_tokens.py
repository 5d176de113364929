from datetime import timedelta

import jwt
import pytest
from sqlalchemy import select

from logbook.database import open_transaction
from logbook.oauth.access_tokens import encode_access_token
from logbook.oauth.client import CLIENT_ID
from logbook.oauth.models import AuthorizationCode, RefreshToken
from logbook.secret_tokens import hash_token
from tests.builders import expire_rows, run_concurrently
from tests.clients import Phone, exchange_code, get_profile, refresh_tokens

INVALID_GRANT = (400, "invalid_grant")


def get_error(response):
    return response.status_code, response.json().get("error")


def rotate_token(client, refresh_token):
    return refresh_tokens(client, refresh_token).raise_for_status().json()["refresh_token"]


class TestCodeExchange:
    def test_token_belongs_to_the_consenting_account(self, client, browser, account):
        tokens = exchange_code(client, browser.request_code()).json()
        profile = get_profile(client, tokens["access_token"]).json()
        assert profile == {"id": account.id, "email": account.email}

    def test_access_token_lasts_15_minutes(self, client, browser):
        assert exchange_code(client, browser.request_code()).json()["expires_in"] == 900

    def test_refresh_token_is_stored_hashed(self, client, browser):
        refresh_token = exchange_code(client, browser.request_code()).json()["refresh_token"]
        with open_transaction() as session:
            assert session.scalar(select(RefreshToken.token_hash)) == hash_token(refresh_token)

    def test_reused_code_is_refused(self, client, browser):
        code = browser.request_code()
        exchange_code(client, code).raise_for_status()
        assert get_error(exchange_code(client, code)) == INVALID_GRANT

    def test_reused_code_revokes_its_tokens(self, client, browser):
        code = browser.request_code()
        tokens = exchange_code(client, code).json()
        exchange_code(client, code)
        assert get_profile(client, tokens["access_token"]).status_code == 401

    def test_one_of_concurrent_exchanges_succeeds(self, client, browser):
        code = browser.request_code()
        status_codes = run_concurrently(lambda: exchange_code(client, code).status_code)
        assert sorted(status_codes) == [200] + [400] * 7

    def test_wrong_verifier_is_refused(self, client, browser):
        response = exchange_code(client, browser.request_code(), code_verifier="w" * 43)
        assert get_error(response) == INVALID_GRANT

    def test_missing_verifier_is_refused(self, client, browser):
        response = exchange_code(client, browser.request_code(), code_verifier="")
        assert get_error(response) == (400, "invalid_request")

    def test_foreign_redirect_uri_is_refused(self, client, browser):
        response = exchange_code(client, browser.request_code(), redirect_uri="https://example.org")
        assert get_error(response) == INVALID_GRANT

    def test_expired_code_is_refused(self, client, browser):
        code = browser.request_code()
        expire_rows(AuthorizationCode)
        assert get_error(exchange_code(client, code)) == INVALID_GRANT

    def test_unknown_client_is_refused(self, client, browser):
        response = exchange_code(client, browser.request_code(), client_id="other-app")
        assert get_error(response) == (400, "invalid_client")

    @pytest.mark.parametrize("grant_type", ["password", 'é"'])
    def test_other_grant_type_is_refused(self, client, grant_type):
        response = exchange_code(client, "code", grant_type=grant_type)
        assert get_error(response) == (400, "unsupported_grant_type")


class TestRefresh:
    def test_returns_a_working_access_token(self, client, phone):
        tokens = refresh_tokens(client, phone.refresh_token).json()
        assert get_profile(client, tokens["access_token"]).status_code == 200

    def test_returns_a_new_refresh_token(self, client, phone):
        assert rotate_token(client, phone.refresh_token) != phone.refresh_token

    def test_can_be_repeated_after_a_lost_reply(self, client, phone):
        rotate_token(client, phone.refresh_token)
        successor = rotate_token(client, phone.refresh_token)
        assert refresh_tokens(client, successor).status_code == 200

    def test_delayed_repeat_leaves_the_received_successor_valid(self, client, phone):
        successor = rotate_token(client, phone.refresh_token)
        rotate_token(client, phone.refresh_token)
        assert refresh_tokens(client, successor).status_code == 200

    def test_token_is_refused_once_its_successor_was_used(self, client, phone):
        rotate_token(client, rotate_token(client, phone.refresh_token))
        assert get_error(refresh_tokens(client, phone.refresh_token)) == INVALID_GRANT

    def test_only_one_successor_of_a_token_can_be_used(self, client, phone):
        successors = [rotate_token(client, phone.refresh_token) for _ in range(8)]
        status_codes = run_concurrently(
            lambda: refresh_tokens(client, successors.pop()).status_code
        )
        assert sorted(status_codes) == [200] + [400] * 7

    def test_reuse_revokes_the_sign_in(self, client, phone):
        newest = rotate_token(client, rotate_token(client, phone.refresh_token))
        refresh_tokens(client, phone.refresh_token)
        assert get_error(refresh_tokens(client, newest)) == INVALID_GRANT

    def test_expired_token_is_refused(self, client, phone):
        expire_rows(RefreshToken)
        assert get_error(refresh_tokens(client, phone.refresh_token)) == INVALID_GRANT

    def test_unknown_token_is_refused(self, client):
        assert get_error(refresh_tokens(client, "unknown")) == INVALID_GRANT


class TestRevocation:
    def revoke_token(self, client, token):
        return client.post("/oauth/revoke", data={"client_id": CLIENT_ID, "token": token})

    def test_refresh_token_is_refused_afterwards(self, client, phone):
        self.revoke_token(client, phone.refresh_token)
        assert get_error(refresh_tokens(client, phone.refresh_token)) == INVALID_GRANT

    def test_access_token_is_refused_afterwards(self, client, phone):
        self.revoke_token(client, phone.refresh_token)
        assert not phone.is_signed_in()

    def test_second_phone_stays_signed_in(self, client, phone, account):
        second_phone = Phone(client, account)
        self.revoke_token(client, phone.refresh_token)
        assert second_phone.is_signed_in()

    def test_unknown_token_gives_200(self, client):
        assert self.revoke_token(client, "unknown").status_code == 200


class TestAccessToken:
    def test_expired_token_is_refused(self, client, phone):
        token = encode_access_token(phone.grant, lifetime=timedelta(seconds=-1))
        assert get_profile(client, token).status_code == 401

    @pytest.mark.parametrize(("key", "algorithm"), [("k" * 32, "HS256"), (None, "none")])
    def test_forged_token_is_refused(self, client, phone, key, algorithm):
        claims = jwt.decode(phone.access_token, options={"verify_signature": False})
        assert get_profile(client, jwt.encode(claims, key, algorithm)).status_code == 401

    def test_refresh_token_is_not_an_access_token(self, client, phone):
        assert get_profile(client, phone.refresh_token).status_code == 401

    def test_browser_cookie_is_not_an_access_token(self, browser):
        assert browser.get("/me").status_code == 401
