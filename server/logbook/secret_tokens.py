import hashlib
import secrets


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(token: str) -> str:
    """A token has 256 random bits, so an unsalted fast hash is sufficient."""
    return hashlib.sha256(token.encode(errors="replace")).hexdigest()
