"""The test logins of the development seed."""

BCRYPT_ROUNDS = 4
PASSWORD = "turnout-dev-login"
PLAYER_EMAIL = "player@example.com"
ORGANIZER_EMAIL = "organizer@example.com"
PENDING_ORGANIZER_EMAIL = "pending@example.com"
ADMIN_EMAIL = "admin@example.com"


def format_test_logins() -> str:
    return f"""
Test logins, all with the password {PASSWORD}
  Player         {PLAYER_EMAIL}
  Organizer      {ORGANIZER_EMAIL}
  Pending store  {PENDING_ORGANIZER_EMAIL}
  Back office    {ADMIN_EMAIL}"""
