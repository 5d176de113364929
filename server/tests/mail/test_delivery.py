import smtplib
from unittest.mock import Mock

import pytest

from logbook.accounts.tasks import send_password_reset_mail
from logbook.mail import delivery


def send_test_mail():
    delivery.send_mail(recipient="a@example.org", template_name="reset_password", link_path="/path")


def test_both_parts_have_the_link(mails):
    send_test_mail()
    assert mails[0].links == ["https://testserver/path"]
    assert 'href="https://testserver/path"' in mails[0].html


def test_task_retries_after_an_smtp_failure(account, mails, monkeypatch):
    outcomes = [smtplib.SMTPServerDisconnected(), delivery.connect_to_smtp()]
    monkeypatch.setattr(delivery, "connect_to_smtp", Mock(side_effect=outcomes))
    send_password_reset_mail.delay(account.email)
    assert len(mails) == 1


def test_starttls_never_falls_back_to_plain_text(override_setting):
    override_setting("smtp_security", "starttls")
    with pytest.raises(smtplib.SMTPNotSupportedError):
        send_test_mail()
