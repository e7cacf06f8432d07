"""The text that users see for an address."""

MAX_LABEL_LENGTH = 200

# Countries that write "2550 Dana St" and "Dana St & Parker St".
NUMBER_FIRST_COUNTRIES = frozenset(
    {"AU", "CA", "FR", "GB", "IE", "IN", "KE", "NG", "NZ", "PH", "SG", "US", "ZA"}
)


def format_address(street: str, number_text: str, *, is_number_first: bool) -> str:
    parts = (number_text, street) if is_number_first else (street, number_text)
    return " ".join(parts).strip()


def format_corner(first_street: str, second_street: str, *, is_number_first: bool) -> str:
    return f"{first_street} {'&' if is_number_first else 'y'} {second_street}"


def build_label(title: str, detail: str) -> str:
    return (f"{title}, {detail}" if detail else title)[:MAX_LABEL_LENGTH]
