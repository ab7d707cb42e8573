import pytest

APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"


def test_apple_file_names_the_app(client, settings):
    settings.APPLE_APP_ID = "ABCDE12345.com.slatebook.app"
    assert client.get(APPLE_PATH).json() == {"webcredentials": {"apps": [settings.APPLE_APP_ID]}}


def test_android_file_names_the_package_and_certificate(client, settings):
    settings.ANDROID_CERTIFICATE_FINGERPRINTS = [":".join(["ab"] * 32)]
    assert client.get(ANDROID_PATH).json()[0]["target"] == {
        "namespace": "android_app",
        "package_name": "com.slatebook.app",
        "sha256_cert_fingerprints": [":".join(["AB"] * 32)],
    }


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH])
def test_unconfigured_file_is_not_found(client, path):
    assert client.get(path).status_code == 404
