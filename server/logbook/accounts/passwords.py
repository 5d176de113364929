from passlib.context import CryptContext

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 256

password_context = CryptContext(schemes=["argon2"])


def hash_password(password: str) -> str:
    return str(password_context.hash(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Without `password_hash`, passlib verifies a dummy hash, so the duration is the same."""
    return len(password) <= MAX_PASSWORD_LENGTH and bool(
        password_context.verify(password, password_hash)
    )
