from contextlib import contextmanager
from datetime import timedelta

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient

from logbook.database import open_transaction
from logbook.main import create_app
from logbook.oauth.access_tokens import encode_access_token
from logbook.oauth.service import revoke_grant
from logbook.results import events
from logbook.results.events import UNAUTHORIZED_CLOSE_CODE


@contextmanager
def open_event_socket(client, access_token):
    with client.websocket_connect("/events") as websocket:
        websocket.send_json({"type": "authenticate", "accessToken": access_token})
        assert websocket.receive_json() == {"type": "ready"}
        yield websocket


def receive_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        websocket.receive_json()
    return disconnect.value.code


@pytest.mark.parametrize("message", ['{"type":"authenticate","accessToken":"forged"}', "{", "[]"])
def test_invalid_first_message_closes_the_socket(client, message):
    with client.websocket_connect("/events") as websocket:
        websocket.send_text(message)
        assert receive_close_code(websocket) == UNAUTHORIZED_CLOSE_CODE


def test_token_in_the_url_does_not_authenticate(client, phone, monkeypatch):
    monkeypatch.setattr(events, "AUTHENTICATION_TIMEOUT_SECONDS", 0.05)
    with client.websocket_connect(f"/events?access_token={phone.access_token}") as websocket:
        assert receive_close_code(websocket) == UNAUTHORIZED_CLOSE_CODE


def test_upload_to_another_instance_is_reported(phone):
    with (
        TestClient(create_app()) as second_instance,
        open_event_socket(second_instance, phone.access_token) as websocket,
    ):
        phone.create_result()
        assert websocket.receive_json() == {"type": "changed"}


def test_change_of_another_account_is_not_reported(client, phone, other_phone):
    token = encode_access_token(phone.grant, lifetime=timedelta(seconds=3))
    with open_event_socket(client, token) as websocket:
        other_phone.create_result()
        assert receive_close_code(websocket) == UNAUTHORIZED_CLOSE_CODE


def test_revoked_sign_in_gets_no_further_event(client, phone, browser):
    result_id = phone.create_result()
    with open_event_socket(client, phone.access_token) as websocket:
        with open_transaction() as session:
            revoke_grant(session, grant_id=phone.grant.id)
        browser.submit_form(f"/logbook/{result_id}/delete")
        assert receive_close_code(websocket) == UNAUTHORIZED_CLOSE_CODE
