"""Matches the names in imported standings to checked-in players."""

import re
import unicodedata
from collections import Counter, defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

# Whitespace, zero-width characters, combining accents and every style of apostrophe.
IGNORED_CHARACTERS = re.compile(r"[\s\u200b\ufeff\u0300-\u036f'`\u2018\u2019\u02bb\u02bc\u2032]")
# Letters with a stroke, which Unicode does not decompose, and the dotless i.
BASE_LETTERS = str.maketrans("øłđħ\N{LATIN SMALL LETTER DOTLESS I}", "oldhi")


@dataclass(frozen=True)
class NameMatch:
    registration_id: UUID | None
    candidate_ids: list[UUID]


def fold_name(name: str) -> str:
    """Return a key that ignores case, accents, spacing and apostrophes."""
    decomposed_name = unicodedata.normalize("NFKD", name).casefold()
    return IGNORED_CHARACTERS.sub("", decomposed_name).translate(BASE_LETTERS)


def normalize_name(name: str) -> str:
    """Return the folded name, with "Last, First" in the order "First Last"."""
    last_name, _, first_name = fold_name(name).partition(",")
    return first_name + last_name


def match_names(
    row_names: Sequence[Sequence[str]],
    display_names: Mapping[UUID, str],
    remembered_ids: Mapping[str, UUID],
) -> list[NameMatch]:
    """Return one match per item of `row_names`.

    A row gets a `registration_id` only when one player fits it and that player fits no other row.
    `remembered_ids` has the store's earlier choices, by the normalized `names[0]` of a row.
    """
    ids_by_name: dict[str, list[UUID]] = defaultdict(list)
    for registration_id, display_name in display_names.items():
        ids_by_name[normalize_name(display_name)].append(registration_id)
    matches = [match_row(names, ids_by_name, remembered_ids) for names in row_names]
    row_counts = Counter(match.registration_id for match in matches)
    return [
        match if row_counts[match.registration_id] == 1 else NameMatch(None, match.candidate_ids)
        for match in matches
    ]


def match_row(
    names: Sequence[str], ids_by_name: Mapping[str, list[UUID]], remembered_ids: Mapping[str, UUID]
) -> NameMatch:
    keys = [normalize_name(name) for name in names]
    candidate_ids = list(dict.fromkeys(id_ for key in keys for id_ in ids_by_name.get(key, [])))
    remembered_id = remembered_ids.get(keys[0])
    if remembered_id in candidate_ids:
        return NameMatch(remembered_id, candidate_ids)
    if remembered_id:
        candidate_ids.append(remembered_id)
    return NameMatch(candidate_ids[0] if len(candidate_ids) == 1 else None, candidate_ids)
