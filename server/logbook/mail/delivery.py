import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from logbook.mail.messages import MESSAGES
from logbook.settings import get_settings

SMTP_TIMEOUT_SECONDS = 20

templates = Environment(
    loader=PackageLoader("logbook.mail"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
)


def build_mail(*, recipient: str, template_name: str, link_path: str) -> EmailMessage:
    settings = get_settings()
    message = MESSAGES[template_name]
    context = {"message": message, "link": settings.origin + link_path, "recipient": recipient}
    mail = EmailMessage()
    mail["From"] = settings.mail_from
    mail["To"] = recipient
    mail["Subject"] = message.subject
    mail["Date"] = formatdate()
    mail["Message-ID"] = make_msgid(domain=settings.public_url.host)
    mail["Auto-Submitted"] = "auto-generated"
    mail.set_content(templates.get_template("mail.txt").render(context), cte="quoted-printable")
    mail.add_alternative(
        templates.get_template("mail.html").render(context), subtype="html", cte="quoted-printable"
    )
    return mail


def connect_to_smtp() -> smtplib.SMTP:
    settings = get_settings()
    host, port = settings.smtp_host, settings.smtp_port
    if settings.smtp_security == "tls":
        context = ssl.create_default_context()
        return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
    return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)


def send_mail(*, recipient: str, template_name: str, link_path: str) -> None:
    settings = get_settings()
    mail = build_mail(recipient=recipient, template_name=template_name, link_path=link_path)
    with connect_to_smtp() as smtp:
        if settings.smtp_security == "starttls":
            smtp.starttls(context=ssl.create_default_context())
        if settings.smtp_username:
            smtp.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        smtp.send_message(mail)
