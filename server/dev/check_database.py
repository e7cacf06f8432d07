"""Exits with one message unless DATABASE_URL is usable: `python -m dev.check_database`."""

from dev.database import connect_to_server, exit_on_database_error
from trato.settings import CoreSettings, load_settings


def main() -> None:
    database_url = load_settings(CoreSettings).database_url
    with exit_on_database_error(database_url):
        connect_to_server(database_url).close()


if __name__ == "__main__":
    main()
