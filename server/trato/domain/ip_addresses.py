from ipaddress import IPv6Address, IPv6Network

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_subscriber_network(ip_address: str) -> str:
    """Return an IPv4 address unchanged, or the /64 network that one IPv6 subscriber controls."""
    try:
        address = IPv6Address(ip_address)
    except ValueError:
        return ip_address
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)
