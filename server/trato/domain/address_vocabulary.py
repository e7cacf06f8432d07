"""Spanish and English words with a special meaning in addresses, in normalized form."""

# Each group lists interchangeable spellings. A spelling can be in several groups.
STREET_TYPES = (
    ("avenida", "avenue", "av", "ave", "avda"),
    ("bulevar", "boulevard", "bv", "br", "bvar", "blvr", "blvd"),
    ("calle",),
    ("camino", "cno"),
    ("circle", "cir"),
    ("court", "ct"),
    ("drive", "dr"),
    ("highway", "hwy"),
    ("lane", "ln"),
    ("pasaje", "pje", "psje"),
    ("place", "pl"),
    ("plaza", "pza"),
    ("rambla", "rbla"),
    ("road", "rd"),
    ("square", "sq"),
    ("street", "st"),
    ("terrace", "ter"),
    ("way",),
)
TITLES = (
    ("arquitecto", "arq"),
    ("capitan", "cap"),
    ("coronel", "cnel"),
    ("doctor", "dr"),
    ("doctora", "dra"),
    ("general", "gral"),
    ("ingeniero", "ing"),
    ("presbitero", "pbro"),
    ("presidente", "pte"),
    ("profesor", "prof"),
    ("saint", "st"),
    ("teniente", "tte"),
)
OTHER_SYNONYMS = (
    ("francisco", "fco"),
    ("metros", "mts"),
    ("santa", "sta"),
    ("1", "uno", "primero", "first"),
    ("2", "dos", "second"),
    ("3", "tres", "third"),
    ("4", "cuatro", "fourth"),
    ("5", "cinco", "fifth"),
    ("6", "seis", "sixth"),
    ("7", "siete", "seventh"),
    ("8", "ocho", "eighth"),
    ("9", "nueve", "ninth"),
    ("10", "diez", "tenth"),
    ("18", "dieciocho"),
)
SYNONYM_GROUPS = STREET_TYPES + TITLES + OTHER_SYNONYMS

# People often omit or confuse these, so they count less than the rest of a name.
GENERIC_WORDS = frozenset(word for group in STREET_TYPES + TITLES for word in group)
CORNER_WORDS = frozenset({"y", "e", "esq", "esquina", "con", "casi", "and"})
STOP_WORDS = CORNER_WORDS | {"al", "de", "del", "el", "la", "las", "los", "of", "the"}
# These precede an apartment or a house number, as in "nro 350 apto 2".
UNIT_WORDS = ("apartamento", "apartment", "apto", "apt", "ap", "depto", "piso", "suite", "unit")
NUMBER_WORDS = ("numero", "nro", "no")
