import ssl
from datetime import timedelta

import pytest
from aiosmtpd.smtp import AuthResult
from aiosmtplib import SMTPAuthenticationError, SMTPConnectError, SMTPException
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from tests.mail.support import send_sample_mail
from tests.smtp_server import RecordingSmtpServer
from turnout.clock import get_system_time

CREDENTIALS = (b"mail@example.com", b"p/ss:word")
ENCODED_CREDENTIALS = "mail%40example.com:p%2Fss%3Aword"


def check_credentials(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials == CREDENTIALS, handled=False)


@pytest.fixture
def tls_context(tmp_path, monkeypatch):
    """A server context with a self-signed certificate for localhost, which clients trust."""
    key = Ed25519PrivateKey.generate()
    name = x509.Name.from_rfc4514_string("CN=localhost")
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), serial_number=1)
        .not_valid_before(get_system_time() - timedelta(days=1))
        .not_valid_after(get_system_time() + timedelta(days=1))
        .add_extension(x509.SubjectAlternativeName([x509.DNSName("localhost")]), critical=False)
        .sign(key, algorithm=None)
    )
    path = tmp_path / "localhost.pem"
    path.write_bytes(
        key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
        + certificate.public_bytes(Encoding.PEM)
    )
    monkeypatch.setenv("SSL_CERT_FILE", str(path))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(path)
    return context


@pytest.fixture(params=["smtps", "smtp+starttls"])
def tls_server(request, tls_context):
    options_by_scheme = {
        # aiosmtpd counts only STARTTLS as TLS.
        "smtps": {"ssl_context": tls_context, "auth_require_tls": False},
        "smtp+starttls": {"tls_context": tls_context, "require_starttls": True},
    }
    options = options_by_scheme[request.param]
    with RecordingSmtpServer(authenticator=check_credentials, **options) as server:
        server.url = f"{request.param}://{ENCODED_CREDENTIALS}@localhost:{server.port}"
        yield server


async def test_mail_is_sent_over_tls_with_decoded_credentials(tls_server):
    await send_sample_mail(tls_server.url)

    assert len(tls_server.messages) == 1


async def test_wrong_password_raises_authentication_error(tls_server):
    with pytest.raises(SMTPAuthenticationError):
        await send_sample_mail(tls_server.url.replace(ENCODED_CREDENTIALS, "user:wrong"))


async def test_untrusted_certificate_is_rejected(tls_server, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(SMTPConnectError, match="CERTIFICATE_VERIFY_FAILED"):
        await send_sample_mail(tls_server.url)


async def test_starttls_does_not_fall_back_to_plain_text(smtp_server):
    with pytest.raises(SMTPException, match="STARTTLS"):
        await send_sample_mail(f"smtp+starttls://127.0.0.1:{smtp_server.port}")
