import pytest

from dev.environment import build_environment
from logbook.oauth.client import APP_REDIRECT_URI
from tests.clients import build_authorization_path, get_page_text, get_redirect_parameters

PREVIEW_REDIRECT_URI = "http://localhost:5173/oauth-callback.html"


def test_anonymous_user_is_sent_to_sign_in(anonymous_browser):
    assert anonymous_browser.get(build_authorization_path()).headers["location"] == "/sign-in"


def test_anonymous_user_gets_no_code(anonymous_browser):
    response = anonymous_browser.submit_form(build_authorization_path(), decision="allow")
    assert response.headers["location"] == "/sign-in"


def test_sign_in_returns_to_the_request(anonymous_browser, account):
    anonymous_browser.get(build_authorization_path())
    response = anonymous_browser.sign_in(account.email)
    assert response.headers["location"] == build_authorization_path()


def test_signed_in_user_is_asked_for_consent(browser, account):
    assert account.email in get_page_text(browser.get(build_authorization_path()))


def test_consent_redirects_to_the_app_with_code_and_state(browser):
    response = browser.submit_form(build_authorization_path(), decision="allow")
    assert response.headers["location"].startswith(f"{APP_REDIRECT_URI}?code=")
    assert get_redirect_parameters(response)["state"] == "state-1"


def test_refusal_redirects_with_access_denied(browser):
    response = browser.submit_form(build_authorization_path(), decision="deny")
    parameters = get_redirect_parameters(response)
    assert (parameters["error"], parameters["state"]) == ("access_denied", "state-1")


def test_switching_account_continues_with_the_other_account(browser, other_account):
    browser.submit_form(build_authorization_path(), decision="switch_account")
    consent_path = browser.sign_in(other_account.email).headers["location"]
    assert f"logbook of {other_account.email}" in get_page_text(browser.get(consent_path))


@pytest.mark.parametrize(
    "overrides",
    [
        {"redirect_uri": "https://example.org/callback"},
        {"redirect_uri": f"{APP_REDIRECT_URI}/other"},
        {"redirect_uri": PREVIEW_REDIRECT_URI},
        {"redirect_uri": 'é"'},
        {"client_id": "other-app"},
        {"response_type": "token"},
        {"response_type": 'é"'},
        {"code_challenge_method": "plain"},
        {"code_challenge_method": None},
        {"code_challenge": None},
        {"code_challenge": None, "code_challenge_method": None},
        {"code_challenge": "short"},
        {"state": "s" * 3000},
    ],
    ids=lambda overrides: str(overrides)[:70],
)
def test_invalid_request_is_refused_without_a_redirect(browser, overrides):
    response = browser.submit_form(build_authorization_path(**overrides), decision="allow")
    assert response.status_code == 400


@pytest.mark.parametrize(
    ("redirect_uri", "expected_status"),
    [(PREVIEW_REDIRECT_URI, 302), ("http://localhost.example.org/oauth-callback.html", 400)],
)
def test_development_allows_only_the_loopback_preview(
    browser, override_setting, redirect_uri, expected_status
):
    variables = build_environment(database_name="splitline_dev", port=0, smtp_port=0)
    override_setting(
        "development_redirect_uri_pattern", variables["LOGBOOK_DEVELOPMENT_REDIRECT_URI_PATTERN"]
    )
    path = build_authorization_path(redirect_uri=redirect_uri)
    assert browser.submit_form(path, decision="allow").status_code == expected_status
