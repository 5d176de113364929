import smtplib
import ssl
from unittest.mock import Mock

import pytest
from pydantic import SecretStr

from dev.mailbox import serve_in_background
from logbook.accounts.tasks import send_password_reset_mail
from logbook.mail import delivery
from tests.mail.tls_sink import PASSWORD, USERNAME, TlsSmtpSink, write_certificate


@pytest.fixture(params=["starttls", "tls"])
def tls_sink(request, tmp_path, monkeypatch, override_setting):
    """Configures the server to trust this sink and to log in to it."""
    certificate_path = tmp_path / "certificate.pem"
    write_certificate(certificate_path)
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    with TlsSmtpSink(certificate_path=certificate_path, security=request.param) as sink:
        serve_in_background(sink)
        override_setting("smtp_port", sink.port)
        override_setting("smtp_security", request.param)
        override_setting("smtp_username", USERNAME)
        override_setting("smtp_password", SecretStr(PASSWORD))
        yield sink
        sink.shutdown()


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


def test_mail_is_delivered_over_tls_after_a_login(tls_sink):
    send_test_mail()
    assert [mail.to for mail in tls_sink.mails] == ["a@example.org"]


@pytest.mark.usefixtures("tls_sink")
def test_untrusted_certificate_is_refused(monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")
    with pytest.raises(ssl.SSLCertVerificationError):
        send_test_mail()


@pytest.mark.usefixtures("tls_sink")
def test_wrong_password_raises(override_setting):
    override_setting("smtp_password", SecretStr("wrong"))
    with pytest.raises(smtplib.SMTPAuthenticationError):
        send_test_mail()
