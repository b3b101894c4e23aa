"""The single-elimination bracket and the final order of its players."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from turnout.rounds.records import TableResult

# Player ids by table number. The winners of tables 2n - 1 and 2n meet at table n.
Tables = dict[int, list[UUID]]


@dataclass(frozen=True)
class TopCutTable:
    player_ids: Sequence[UUID]
    result: TableResult | None


def seed_bracket(seeded_ids: Sequence[UUID]) -> Tables:
    """Pair the best seed with the worst, so that the top two seeds can meet only in the final.

    When `seeded_ids` does not fill a power of two, the top seeds get byes.
    """
    seed_indexes = [0, 1]
    while len(seed_indexes) < len(seeded_ids):
        last_index = 2 * len(seed_indexes) - 1
        seed_indexes = [paired for index in seed_indexes for paired in (index, last_index - index)]
    return pair_adjacent_positions(
        {
            position: seeded_ids[index]
            for position, index in enumerate(seed_indexes, start=1)
            if index < len(seeded_ids)
        }
    )


def pair_adjacent_positions(player_id_by_position: Mapping[int, UUID]) -> Tables:
    """Seat positions 2n - 1 and 2n at table n. A missing position gives the other one a bye."""
    tables: Tables = defaultdict(list)
    for position, player_id in sorted(player_id_by_position.items()):
        tables[get_next_table_number(position)].append(player_id)
    return dict(tables)


def get_next_table_number(table_number: int) -> int:
    return (table_number + 1) // 2


def order_by_top_cut(
    ranked_ids: Sequence[UUID], rounds: Sequence[Sequence[TopCutTable]]
) -> list[UUID]:
    """Order by the round reached, then the finish at the last table, then as in `ranked_ids`."""
    sort_keys = dict.fromkeys(ranked_ids, (0, 0))
    for depth, tables in enumerate(rounds, start=1):
        for table in tables:
            for player_id in table.player_ids:
                sort_keys[player_id] = get_finish_key(player_id, table.result, depth)
    return sorted(ranked_ids, key=lambda player_id: sort_keys[player_id])


def get_finish_key(player_id: UUID, result: TableResult | None, depth: int) -> tuple[int, int]:
    """Return (negated depth reached, count of higher scores at the table); lower is better."""
    if result is None:
        return -depth, 0
    if result.winner_id == player_id:
        # Equal to a loser of the next round, which is the finish of a winner who drops.
        return -(depth + 1), 1
    return -depth, sum(score > result.scores[player_id] for score in result.scores.values())
