from rest_framework import serializers

from accounts.api.fields import NormalizedEmailField, PasswordField
from accounts.models import MAX_NAME_LENGTH
from core.permissions import Role
from core.serializers import CamelCaseSerializer, SiteQuerySerializer

MAX_SITES_PER_USER = 1000


class SiteSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    timezone = serializers.CharField()


class UserSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    email = serializers.CharField()
    display_name = serializers.CharField()
    role = serializers.ChoiceField(Role.choices)
    site_ids = serializers.ListField(child=serializers.UUIDField())
    active = serializers.BooleanField(source="is_active")
    created_at = serializers.DateTimeField()
    has_password = serializers.BooleanField(
        source="has_usable_password", help_text="False until the invitation is accepted."
    )


class CurrentUserSerializer(UserSerializer):
    sites = SiteSerializer(many=True)


class TokenPairSerializer(CamelCaseSerializer):
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()


class LoginSerializer(CamelCaseSerializer):
    email = NormalizedEmailField()
    password = PasswordField()


class RefreshTokenSerializer(CamelCaseSerializer):
    refresh_token = serializers.CharField()


class PasswordResetSerializer(CamelCaseSerializer):
    email = NormalizedEmailField()


class PasswordChangeSerializer(CamelCaseSerializer):
    current_password = PasswordField()
    new_password = PasswordField()


class UserQuerySerializer(SiteQuerySerializer):
    q = serializers.CharField(
        required=False, allow_blank=True, max_length=254, help_text="Part of a name or an e-mail."
    )


class UserInvitationSerializer(CamelCaseSerializer):
    email = NormalizedEmailField()
    display_name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    role = serializers.ChoiceField(Role.choices)
    site_ids = serializers.ListField(
        child=serializers.UUIDField(), min_length=1, max_length=MAX_SITES_PER_USER
    )


class UserUpdateSerializer(CamelCaseSerializer):
    email = NormalizedEmailField(required=False, help_text="Must equal the current address.")
    display_name = serializers.CharField(required=False, max_length=MAX_NAME_LENGTH)
    role = serializers.ChoiceField(Role.choices, required=False)
    site_ids = serializers.ListField(
        child=serializers.UUIDField(),
        required=False,
        max_length=MAX_SITES_PER_USER,
        help_text="All of the user's sites, including those that the admin does not hold.",
    )
    active = serializers.BooleanField(source="is_active", required=False)
