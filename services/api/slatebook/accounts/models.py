from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models

from slatebook.core.models import BINARY_COLLATION, BaseModel


class User(BaseModel, AbstractBaseUser):
    password = None  # type: ignore[assignment]
    last_login = None
    email = models.EmailField(unique=True, db_collation=BINARY_COLLATION)
    name = models.CharField(max_length=100, blank=True)

    USERNAME_FIELD = "email"


class SignInCode(BaseModel):
    email = models.EmailField(db_collation=BINARY_COLLATION)
    code_hash = models.CharField(max_length=64)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    is_used = models.BooleanField(default=False)

    class Meta:
        indexes = [models.Index(fields=["email", "created_at"])]


class Session(BaseModel):
    """One signed-in device. Deleting it revokes all of its refresh tokens."""

    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")


class RefreshToken(BaseModel):
    session = models.ForeignKey(Session, models.CASCADE, related_name="refresh_tokens")
    token_hash = models.CharField(max_length=64, unique=True)
    expires_at = models.DateTimeField(db_index=True)
    # The token that was exchanged for this one. Not a foreign key: it is deleted first.
    predecessor_id = models.UUIDField(null=True)


class Passkey(BaseModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="passkeys")
    name = models.CharField(max_length=100)
    credential_id = models.BinaryField()
    # A credential ID has up to 1,023 bytes, so lookups use its SHA-256 digest.
    credential_id_hash = models.CharField(max_length=64, unique=True)
    public_key = models.BinaryField()
    sign_count = models.PositiveBigIntegerField()
    last_used_at = models.DateTimeField(null=True)


class PasskeyChallenge(BaseModel):
    """A WebAuthn challenge. `user` is set for a registration and null for a sign-in."""

    user = models.ForeignKey(User, models.CASCADE, null=True, related_name="+")
    challenge = models.BinaryField()
    expires_at = models.DateTimeField(db_index=True)
