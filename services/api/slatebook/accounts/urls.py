from django.urls import path

from slatebook.accounts import app_association, passkey_views, views

urlpatterns = [
    path("auth/code", views.SignInCodeView.as_view()),
    path("auth/verify", views.VerifyCodeView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("auth/passkey/register/options", passkey_views.RegistrationOptionsView.as_view()),
    path("auth/passkey/register/verify", passkey_views.RegistrationView.as_view()),
    path("auth/passkey/sign-in/options", passkey_views.SignInOptionsView.as_view()),
    path("auth/passkey/sign-in/verify", passkey_views.SignInView.as_view()),
    path("me/passkeys", passkey_views.PasskeyListView.as_view()),
    path("me/passkeys/<uuid:pk>", passkey_views.PasskeyView.as_view()),
    path(".well-known/apple-app-site-association", app_association.serve_apple_association),
    path(".well-known/assetlinks.json", app_association.serve_android_asset_links),
]
