import hashlib


def hash_secret(secret: str) -> str:
    """Hashes a random key or code for storage. Its entropy makes a slow hash unnecessary."""
    return hashlib.sha256(secret.encode()).hexdigest()
