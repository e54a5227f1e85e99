import secrets

# Omits 0, 1, I, L and O, which are easily misread.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 6


def generate_short_code() -> str:
    """Return a short code that a member reads out to staff. It is a label, not an identifier or a credential."""
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
