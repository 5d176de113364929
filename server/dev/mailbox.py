"""An SMTP server that keeps mail in memory, and a web page and JSON listing that show it."""

import email
import email.policy
import json
import re
from dataclasses import asdict, dataclass
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from pathlib import Path
from socketserver import BaseServer, StreamRequestHandler, ThreadingTCPServer
from threading import Thread
from urllib.parse import parse_qs, urlsplit

from jinja2 import Template

from dev.environment import LOOPBACK_HOST

PAGE_TEMPLATE = Template(Path(__file__).with_name("mailbox.html").read_text(), autoescape=True)


@dataclass(frozen=True)
class ReceivedMail:
    to: str
    subject: str
    text: str
    html: str
    links: list[str]


def parse_mail(data: bytes) -> ReceivedMail:
    message = email.message_from_bytes(data, policy=email.policy.default)
    bodies = {part.get_content_subtype(): part.get_content() for part in message.iter_parts()}
    return ReceivedMail(
        to=message["To"],
        subject=message["Subject"],
        text=bodies["plain"],
        html=bodies["html"],
        links=re.findall(r"https?://\S+", bodies["plain"]),
    )


class SmtpSink(ThreadingTCPServer):
    daemon_threads = True

    def __init__(self) -> None:
        """Listens on a free port."""
        super().__init__((LOOPBACK_HOST, 0), SmtpHandler)
        self.port = self.server_address[1]
        self.mails: list[ReceivedMail] = []


class SmtpHandler(StreamRequestHandler):
    server: SmtpSink

    def handle(self) -> None:
        self.wfile.write(b"220 Development mailbox\r\n")
        self.serve_commands()

    def serve_commands(self) -> None:
        for line in self.rfile:
            verb = line[:4].upper()
            if verb == b"QUIT":
                self.wfile.write(b"221 Bye\r\n")
                return
            if verb == b"DATA":
                self.wfile.write(b"354 Send the message\r\n")
                self.server.mails.append(parse_mail(self.read_data()))
            self.wfile.write(b"250 OK\r\n")

    def read_data(self) -> bytes:
        lines = []
        for line in self.rfile:
            if line == b".\r\n":
                break
            lines.append(line.removeprefix(b"."))
        return b"".join(lines)


class MailboxServer(ThreadingHTTPServer):
    def __init__(self, port: int, sink: SmtpSink) -> None:
        super().__init__((LOOPBACK_HOST, port), MailboxHandler)
        self.sink = sink


class MailboxHandler(BaseHTTPRequestHandler):
    """`/` is the page and `/messages` the listing; newest first, and `?to=ADDRESS` filters."""

    server: MailboxServer

    def do_GET(self) -> None:
        url = urlsplit(self.path)
        recipients = parse_qs(url.query).get("to")
        mails = [
            mail for mail in self.server.sink.mails[::-1] if not recipients or mail.to in recipients
        ]
        if url.path == "/messages":
            self.send_body("application/json", json.dumps([asdict(mail) for mail in mails]))
        else:
            self.send_body("text/html", PAGE_TEMPLATE.render(mails=mails))

    def send_body(self, content_type: str, body: str) -> None:
        self.send_response(200)
        self.send_header("Content-Type", f"{content_type}; charset=utf-8")
        self.end_headers()
        self.wfile.write(body.encode())

    def log_request(self, code: int | str = "-", size: int | str = "-") -> None:
        """Tests poll the listing, which would fill the console."""


def serve_in_background(server: BaseServer) -> None:
    Thread(target=server.serve_forever, daemon=True).start()
