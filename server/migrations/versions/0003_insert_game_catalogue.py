"""Insert the game catalogue."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import insert

revision = "0003"
down_revision = "0002"

GAME_NAMES_BY_CATEGORY = {
    "tcg": {
        "magic-the-gathering": "Magic: The Gathering",
        "pokemon-tcg": "Pokémon TCG",
        "yu-gi-oh": "Yu-Gi-Oh!",
        "lorcana": "Lorcana",
        "flesh-and-blood": "Flesh and Blood",
        "one-piece-card-game": "One Piece Card Game",
        "star-wars-unlimited": "Star Wars: Unlimited",
        "digimon-card-game": "Digimon Card Game",
        "dragon-ball-super-card-game": "Dragon Ball Super Card Game",
        "riftbound": "Riftbound",
        "gundam-card-game": "Gundam Card Game",
        "cardfight-vanguard": "Cardfight!! Vanguard",
        "weiss-schwarz": "Weiss Schwarz",
        "final-fantasy-tcg": "Final Fantasy TCG",
        "sorcery-contested-realm": "Sorcery: Contested Realm",
        "grand-archive": "Grand Archive",
        "union-arena": "Union Arena",
        "keyforge": "KeyForge",
        "netrunner": "Netrunner",
        "other-trading-card-game": "Other trading card game",
    },
    "board": {
        "catan": "Catan",
        "wingspan": "Wingspan",
        "azul": "Azul",
        "carcassonne": "Carcassonne",
        "ticket-to-ride": "Ticket to Ride",
        "7-wonders": "7 Wonders",
        "7-wonders-duel": "7 Wonders Duel",
        "splendor": "Splendor",
        "dominion": "Dominion",
        "terraforming-mars": "Terraforming Mars",
        "scythe": "Scythe",
        "root": "Root",
        "dune-imperium": "Dune: Imperium",
        "ark-nova": "Ark Nova",
        "cascadia": "Cascadia",
        "everdell": "Everdell",
        "agricola": "Agricola",
        "brass-birmingham": "Brass: Birmingham",
        "unmatched": "Unmatched",
        "other-board-game": "Other board game",
    },
    "miniatures": {
        "warhammer-40000": "Warhammer 40,000",
        "kill-team": "Kill Team",
        "warhammer-age-of-sigmar": "Warhammer Age of Sigmar",
        "warhammer-the-old-world": "Warhammer: The Old World",
        "warhammer-underworlds": "Warhammer Underworlds",
        "blood-bowl": "Blood Bowl",
        "star-wars-legion": "Star Wars: Legion",
        "star-wars-x-wing": "Star Wars: X-Wing",
        "marvel-crisis-protocol": "Marvel: Crisis Protocol",
        "battletech": "BattleTech",
        "infinity": "Infinity",
        "malifaux": "Malifaux",
        "warmachine": "Warmachine",
        "bolt-action": "Bolt Action",
        "other-miniatures-game": "Other miniatures game",
    },
    "other": {
        "dice-throne": "Dice Throne",
        "chess": "Chess",
        "go": "Go",
        "backgammon": "Backgammon",
        "riichi-mahjong": "Riichi Mahjong",
        "scrabble": "Scrabble",
        "crokinole": "Crokinole",
        "blood-on-the-clocktower": "Blood on the Clocktower",
        "other-game": "Other game",
    },
}
FEATURED_GAME_IDS = {
    "magic-the-gathering",
    "pokemon-tcg",
    "lorcana",
    "catan",
    "wingspan",
    "warhammer-40000",
    "kill-team",
    "dice-throne",
}
GAME_ROWS = [
    {"id": game_id, "name": name, "category": category, "is_featured": game_id in FEATURED_GAME_IDS}
    for category, names in GAME_NAMES_BY_CATEGORY.items()
    for game_id, name in names.items()
]

games = sa.table(
    "games", sa.column("id"), sa.column("name"), sa.column("category"), sa.column("is_featured")
)


def upgrade() -> None:
    op.execute(insert(games).values(GAME_ROWS).on_conflict_do_nothing())


def downgrade() -> None:
    op.execute("DELETE FROM games WHERE id NOT IN (SELECT game_id FROM events)")
