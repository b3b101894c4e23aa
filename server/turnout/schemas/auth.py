from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from turnout.models.user import UserRole
from turnout.schemas.accounts import UserResponse
from turnout.schemas.common import ApiModel, create_validation_error, reject_invalid_characters

MIN_PASSWORD_LENGTH = 8
# bcrypt ignores everything after this many bytes.
MAX_PASSWORD_BYTES = 72


def normalize_email(email: str) -> str:
    try:
        return validate_email(email.strip(), check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise create_validation_error("Enter a valid email address.") from error


def check_password_size(password: str) -> str:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise create_validation_error(
            f"That password is too long. Use at most {MAX_PASSWORD_BYTES} characters, "
            "or fewer with accents or emoji."
        )
    return password


EmailText = Annotated[str, Field(max_length=320, json_schema_extra={"format": "email"})]
Email = Annotated[EmailText, AfterValidator(normalize_email)]
Password = Annotated[
    str,
    Field(min_length=1, repr=False),
    AfterValidator(reject_invalid_characters),
    AfterValidator(check_password_size),
]
NewPassword = Annotated[Password, Field(min_length=MIN_PASSWORD_LENGTH)]
Code = Annotated[str, Field(pattern=r"^[0-9]{6}$")]


class SignUpRequest(ApiModel):
    email: Email
    password: NewPassword
    role: UserRole


class SignInRequest(ApiModel):
    email: Email
    password: Password


class SessionResponse(ApiModel):
    token: str
    user: UserResponse


class EmailConfirmationRequest(ApiModel):
    code: Code


class PasswordResetCodeRequest(ApiModel):
    email: Email


class PasswordResetRequest(ApiModel):
    email: Email
    code: Code
    password: NewPassword


class PasswordChangeRequest(ApiModel):
    current_password: Password
    password: NewPassword
