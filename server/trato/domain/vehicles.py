MAX_WEIGHT_KG = 30_000


def normalize_plate(plate: str) -> str:
    """Return the form in which plates are compared: upper case, letters and digits only."""
    return "".join(character for character in plate.upper() if character.isalnum())
