import hashlib
from concurrent.futures import ThreadPoolExecutor

from django.contrib.auth.hashers import Argon2PasswordHasher

# The allocator keeps a hash's memory for each thread that computed one, so only these threads do.
hashing_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="password-hashing")


class PasswordHasher(Argon2PasswordHasher):
    """Argon2id with OWASP's recommended minimum cost, and bounded memory for each process.

    Django's defaults take 100 MB and 8 threads for each hash, which exhausts a server process when
    a whole shift signs in at once. Django rehashes a password at sign-in if the cost changes.
    """

    memory_cost = 19 * 1024  # KiB
    time_cost = 2
    parallelism = 1

    def encode(self, password: str, salt: str) -> str:
        return hashing_executor.submit(super().encode, password, salt).result()

    def verify(self, password: str, encoded: str) -> bool:
        return hashing_executor.submit(super().verify, password, encoded).result()


def hash_secret(secret: str) -> str:
    """Hashes a random key or code for storage. Its entropy makes a slow hash unnecessary."""
    return hashlib.sha256(secret.encode()).hexdigest()
