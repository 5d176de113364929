import re
from html import unescape
from urllib.parse import parse_qsl, urlencode, urlsplit

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from fastapi.testclient import TestClient

from dev.sample_data import build_upload
from logbook.database import open_transaction
from logbook.oauth.access_tokens import encode_access_token
from logbook.oauth.client import APP_REDIRECT_URI, CLIENT_ID
from logbook.oauth.service import create_grant, store_refresh_token
from logbook.secret_tokens import generate_token
from tests.builders import BASE_URL, PASSWORD

CODE_VERIFIER = "v" * 43
SERIES_INSTANT = build_upload()["workout"]["updatedAt"]


def build_authorization_path(**overrides):
    """An override of None omits the parameter."""
    parameters = {
        "response_type": "code",
        "client_id": CLIENT_ID,
        "redirect_uri": APP_REDIRECT_URI,
        "state": "state-1",
        "code_challenge": create_s256_code_challenge(CODE_VERIFIER),
        "code_challenge_method": "S256",
    } | overrides
    query = {name: value for name, value in parameters.items() if value is not None}
    return f"/oauth/authorize?{urlencode(query)}"


def get_redirect_parameters(response):
    return dict(parse_qsl(urlsplit(response.headers["location"]).query))


def get_page_text(response):
    return " ".join(unescape(re.sub(r"<[^>]+>", " ", response.text.replace("<wbr>", ""))).split())


def exchange_code(client, code, **overrides):
    form = {
        "grant_type": "authorization_code",
        "client_id": CLIENT_ID,
        "code": code,
        "code_verifier": CODE_VERIFIER,
        "redirect_uri": APP_REDIRECT_URI,
    }
    return client.post("/oauth/token", data=form | overrides)


def refresh_tokens(client, refresh_token):
    form = {"grant_type": "refresh_token", "client_id": CLIENT_ID, "refresh_token": refresh_token}
    return client.post("/oauth/token", data=form)


def get_profile(client, access_token):
    return client.get("/me", headers={"Authorization": f"Bearer {access_token}"})


class Browser(TestClient):
    def __init__(self, app):
        super().__init__(
            app, base_url=BASE_URL, headers={"Accept": "text/html"}, follow_redirects=False
        )

    def get_csrf_token(self):
        return re.search(r'name="csrf_token" value="([^"]+)"', self.get("/sign-in").text)[1]

    def submit_form(self, path, *, files=None, follow_redirects=False, **fields):
        data = fields | {"csrf_token": self.get_csrf_token()}
        return self.post(path, data=data, files=files, follow_redirects=follow_redirects)

    def sign_in(self, email, password=PASSWORD):
        return self.submit_form("/sign-in", email=email, password=password)

    def is_signed_in(self):
        return self.get("/account").status_code == 200

    def request_code(self):
        response = self.submit_form(build_authorization_path(), decision="allow")
        return get_redirect_parameters(response)["code"]


class Phone:
    """The API, as an app that is signed in to `account` calls it."""

    def __init__(self, client, account):
        self.client = client
        self.refresh_token = generate_token()
        with open_transaction() as session:
            self.grant = create_grant(session, account_id=account.id)
            store_refresh_token(session, grant=self.grant, token=self.refresh_token)
        self.access_token = encode_access_token(self.grant)

    def send_request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.access_token}"} | options.pop("headers", {})
        return self.client.request(method, path, headers=headers, **options)

    def is_signed_in(self):
        return get_profile(self.client, self.access_token).status_code == 200

    def post_result(self, upload):
        return self.send_request("POST", "/results", json=upload)

    def create_result(self, upload=None, samples=None):
        """Returns the result's id."""
        result_id = self.post_result(upload or build_upload()).raise_for_status().json()["id"]
        if samples:
            self.post_strokes(result_id, samples).raise_for_status()
        return result_id

    def put_result(self, result_id, upload):
        return self.send_request("PUT", f"/results/{result_id}", json=upload)

    def post_strokes(self, result_id, samples, **overrides):
        body = {
            "updatedAt": SERIES_INSTANT,
            "totalCount": len(samples),
            "startIndex": 0,
            "samples": samples,
        }
        return self.send_request("POST", f"/results/{result_id}/strokes", json=body | overrides)

    def get_result(self, result_id):
        return self.send_request("GET", f"/results/{result_id}")

    def find_results(self, **overrides):
        query = {"date": "2026-07-14", "machine": "rower", "distance": 2000, "time": 4756}
        return self.send_request("GET", "/results", params=query | overrides).json()["results"]

    def list_changes(self, **query):
        return self.send_request("GET", "/results/changes", params=query).json()
