import pytest

from trato.domain.ip_addresses import get_subscriber_network


@pytest.mark.parametrize(
    ("ip_address", "expected"),
    [
        ("203.0.113.7", "203.0.113.7"),
        ("::ffff:203.0.113.7", "203.0.113.7"),
        ("2001:db8:1:2:aaaa:bbbb:cccc:dddd", "2001:db8:1:2::/64"),
        ("", ""),
    ],
)
def test_get_subscriber_network(ip_address, expected):
    assert get_subscriber_network(ip_address) == expected
