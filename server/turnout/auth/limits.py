"""Rate limits of the account routes. The address limits fit a full store on one Wi-Fi network."""

from datetime import timedelta

from turnout.rate_limits import RateLimit

SIGN_UP_ADDRESS_LIMIT = RateLimit("sign_up_by_address", 1000, timedelta(hours=1))
SIGN_UP_ACCOUNT_LIMIT = RateLimit("sign_up_by_account", 10, timedelta(hours=1))
SIGN_IN_ADDRESS_LIMIT = RateLimit("sign_in_by_address", 1500, timedelta(hours=1))
SIGN_IN_ACCOUNT_LIMIT = RateLimit("sign_in_by_account", 10, timedelta(minutes=15))
PASSWORD_CHANGE_LIMIT = RateLimit("password_change", 10, timedelta(minutes=15))

CODE_REQUEST_ADDRESS_LIMIT = RateLimit("code_request_by_address", 1000, timedelta(hours=1))
CODE_REQUEST_HOURLY_LIMIT = RateLimit("code_request_hourly", 5, timedelta(hours=1))
# With 5 attempts per code, this allows 75 guesses a day at one of a million codes.
CODE_REQUEST_DAILY_LIMIT = RateLimit("code_request_daily", 15, timedelta(days=1))
CODE_ATTEMPT_ADDRESS_LIMIT = RateLimit("code_attempt_by_address", 1500, timedelta(hours=1))
