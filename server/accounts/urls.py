from django.urls import path

from accounts.api.passwords import PasswordChangeView, PasswordResetView
from accounts.api.sessions import CurrentUserView, LoginView, LogoutView, RefreshView
from accounts.api.users import InvitationView, UserDetailView, UserListView
from accounts.set_password_page import handle_set_password

urlpatterns = [
    path("auth/login", LoginView.as_view()),
    path("auth/refresh", RefreshView.as_view()),
    path("auth/logout", LogoutView.as_view()),
    path("auth/password-reset", PasswordResetView.as_view()),
    path("auth/password", PasswordChangeView.as_view()),
    path("me", CurrentUserView.as_view()),
    path("users", UserListView.as_view()),
    path("users/<uuid:id>", UserDetailView.as_view()),
    path("users/<uuid:id>/invitation", InvitationView.as_view()),
    path("set-password", handle_set_password, name="set-password"),
]
