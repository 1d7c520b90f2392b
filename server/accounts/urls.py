from django.urls import path

from accounts.api.sessions import CurrentUserView, LoginView, LogoutView, RefreshView

urlpatterns = [
    path("auth/login", LoginView.as_view()),
    path("auth/refresh", RefreshView.as_view()),
    path("auth/logout", LogoutView.as_view()),
    path("me", CurrentUserView.as_view()),
]
