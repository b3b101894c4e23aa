import psycopg
import pytest

from dev.databases import create_temporary_database, has_database
from dev.prepare_database import describe_setup_error, prepare_database


@pytest.fixture
def empty_database_url():
    with create_temporary_database() as database_url:
        yield database_url


def list_user_ids(database_url):
    with psycopg.connect(database_url) as connection:
        return connection.execute("SELECT id FROM users ORDER BY id").fetchall()


def test_second_run_keeps_seeded_data(empty_database_url):
    prepare_database(empty_database_url, should_reset=False)
    seeded_user_ids = list_user_ids(empty_database_url)

    prepare_database(empty_database_url, should_reset=False)

    assert list_user_ids(empty_database_url) == seeded_user_ids != []


def test_reset_rejects_database_that_seed_did_not_make(empty_database_url):
    with pytest.raises(SystemExit, match="was not made by the development seed"):
        prepare_database(empty_database_url, should_reset=True)

    assert has_database(empty_database_url)


@pytest.mark.parametrize(
    ("error", "expected_advice"),
    [
        (psycopg.OperationalError("Connection refused"), "Start it, or set DATABASE_URL"),
        (psycopg.OperationalError('role "kim" does not exist'), "createuser --createdb kim"),
        (psycopg.OperationalError("password authentication failed"), "valid role and password"),
        (psycopg.errors.InsufficientPrivilege(), 'ALTER ROLE "kim" CREATEDB'),
    ],
)
def test_setup_error_says_what_to_do(error, expected_advice):
    assert expected_advice in describe_setup_error(error, "postgresql://kim@localhost/turnout_dev")


def test_setup_error_hides_password():
    error = psycopg.OperationalError("Connection refused")

    assert "hunter2" not in describe_setup_error(error, "postgresql://kim:hunter2@localhost/db")
