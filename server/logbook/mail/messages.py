from dataclasses import dataclass


@dataclass(frozen=True)
class Message:
    subject: str
    heading: str
    body: str
    button_label: str
    footnote: str


MESSAGES = {
    "confirm_address": Message(
        subject="Confirm your email for Splitline",
        heading="One step to go",
        body="Confirm your email and your logbook is ready. It keeps every workout, split and "
        "stroke, and brings them back on a new phone.",
        button_label="Confirm email",
        footnote="The link works for 24 hours. If you didn't sign up, ignore this email and no "
        "account is created.",
    ),
    "already_registered": Message(
        subject="You already have a Splitline logbook",
        heading="You already have a logbook",
        body="Someone tried to create an account with this email, but you already have one. "
        "Sign in, or choose a new password if you've forgotten yours.",
        button_label="Sign in",
        footnote="If that wasn't you, ignore this email. Nothing has changed.",
    ),
    "reset_password": Message(
        subject="Reset your Splitline password",
        heading="Choose a new password",
        body="Use the link below to choose a new password. Your workouts stay as they are.",
        button_label="Reset password",
        footnote="The link works once, for an hour. If you didn't ask for it, ignore this email "
        "and your password stays the same.",
    ),
    "password_changed": Message(
        subject="Your Splitline password was changed",
        heading="Your password was changed",
        body="Your other devices are signed out, so sign in again in the app to keep syncing. "
        "If you didn't make this change, reset your password now.",
        button_label="Reset password",
        footnote="If it was you, there's nothing else to do.",
    ),
}
