from accounts.hashing import PasswordHasher


def test_hash_verifies_only_its_own_password():
    hasher = PasswordHasher()

    encoded = hasher.encode("first phrase", hasher.salt())

    assert hasher.verify("first phrase", encoded)
    assert not hasher.verify("second phrase", encoded)
