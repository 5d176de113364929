"""A mail server that accepts mail only over TLS and after a login."""

import ssl
from base64 import b64decode
from contextlib import suppress
from datetime import UTC, datetime, timedelta
from ipaddress import ip_address

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from dev.environment import LOOPBACK_HOST
from dev.mailbox import SmtpHandler, SmtpSink

USERNAME = "logbook"
PASSWORD = "relay-password"


def write_certificate(path):
    """Writes a self-signed certificate for the loopback address, followed by its key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=Test mail server")
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), x509.random_serial_number())
        .not_valid_before(now - timedelta(days=1))
        .not_valid_after(now + timedelta(days=1))
        .add_extension(
            x509.SubjectAlternativeName([x509.IPAddress(ip_address(LOOPBACK_HOST))]), critical=False
        )
        .sign(key, hashes.SHA256())
    )
    encoding = serialization.Encoding.PEM
    path.write_bytes(
        certificate.public_bytes(encoding)
        + key.private_bytes(
            encoding, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
        )
    )


class TlsSmtpSink(SmtpSink):
    def __init__(self, *, certificate_path, security):
        """`security` is `starttls` or `tls`."""
        super().__init__()
        self.RequestHandlerClass = TlsSmtpHandler
        self.security = security
        self.context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        self.context.load_cert_chain(certificate_path)


class TlsSmtpHandler(SmtpHandler):
    def send_reply(self, reply):
        self.wfile.write(f"{reply}\r\n".encode())

    def start_tls(self):
        self.request = self.server.context.wrap_socket(self.request, server_side=True)
        self.setup()

    def handle(self):
        # A client that does not trust the certificate aborts the handshake.
        with suppress(ssl.SSLError):
            self.open_connection()
            with self.request:
                if self.check_login():
                    self.serve_commands()

    def open_connection(self):
        if self.server.security == "tls":
            self.start_tls()
            self.send_reply("220 Ready")
        else:
            self.send_reply("220 Ready")
            self.rfile.readline()  # EHLO
            self.send_reply("250-Hello\r\n250 STARTTLS")
            self.rfile.readline()  # STARTTLS
            self.send_reply("220 Go ahead")
            self.start_tls()

    def check_login(self):
        self.rfile.readline()  # EHLO
        self.send_reply("250-Hello\r\n250 AUTH PLAIN")
        credentials = b64decode(self.rfile.readline().removeprefix(b"AUTH PLAIN "))
        is_valid = credentials == f"\0{USERNAME}\0{PASSWORD}".encode()
        self.send_reply("235 Accepted" if is_valid else "535 Invalid credentials")
        return is_valid
