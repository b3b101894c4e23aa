"""Invented stores, events and players. The stores are in Chicago, where the preview has streets."""

from typing import NamedTuple


class StoreTemplate(NamedTuple):
    name: str
    address: str
    lat: float
    lng: float


class EventTemplate(NamedTuple):
    game_id: str
    title: str
    format: str
    fee_cents: int
    description: str


ORGANIZER_STORE = StoreTemplate("Sleeve & Shuffle", "1842 N Damen Ave", 41.9154, -87.6778)
PENDING_STORE = StoreTemplate("Pip & Pawn", "2210 W Chicago Ave", 41.8959, -87.6824)
OTHER_STORES = [
    StoreTemplate("Hex & Harbor", "1120 N Milwaukee Ave", 41.9019, -87.6645),
    StoreTemplate("Ironbrush Hobby", "2618 W North Ave", 41.9104, -87.6930),
    StoreTemplate("The Meeple Mill", "2540 N Kedzie Blvd", 41.9277, -87.7075),
    StoreTemplate("Mulligan's Table", "2130 N Halsted St", 41.9209, -87.6488),
    StoreTemplate("Lantern & Die", "1011 W Randolph St", 41.8842, -87.6525),
    StoreTemplate("Topdeck Alley", "3210 N Lincoln Ave", 41.9402, -87.6692),
    StoreTemplate("Copper Rook", "3305 W Division St", 41.9027, -87.7096),
    StoreTemplate("Second Wind Games", "630 S Wabash Ave", 41.8737, -87.6262),
    StoreTemplate("Tokens & Tacos", "1520 W 18th St", 41.8580, -87.6647),
    StoreTemplate("Northside Skirmish", "4530 N Western Ave", 41.9640, -87.6888),
    StoreTemplate("The Velvet Playmat", "3740 N Broadway", 41.9503, -87.6490),
    StoreTemplate("Bridge Troll Games", "3250 S Halsted St", 41.8350, -87.6463),
    StoreTemplate("Six Corners Sideboard", "4020 N Cicero Ave", 41.9540, -87.7476),
    StoreTemplate("Quadrangle Cardboard", "1420 E 53rd St", 41.7996, -87.5911),
]

MODERN_SHOWDOWN = EventTemplate(
    "magic-the-gathering",
    "Modern Showdown",
    "Modern, Swiss",
    1500,
    "Bring a 60-card deck and a printed list. The top eight win store credit.",
)
PAUPER_LEAGUE = EventTemplate(
    "magic-the-gathering",
    "Pauper League",
    "Pauper, best of three",
    500,
    "Commons only. Ask at the counter if you would like to borrow a deck.",
)
EVENT_TEMPLATES = [
    MODERN_SHOWDOWN,
    PAUPER_LEAGUE,
    EventTemplate(
        "catan",
        "Harbor Cup Qualifier",
        "Three games, then a final table",
        800,
        "Base game, four players a table. Boards are provided and newcomers are welcome.",
    ),
    EventTemplate(
        "kill-team", "Rooftop Skirmish", "Three missions", 0, "Bring one team, dice and a ruler."
    ),
    EventTemplate(
        "dice-throne", "Duel Night", "One on one", 0, "Use your own hero or pick one of ours."
    ),
    EventTemplate(
        "pokemon-tcg", "Trainer Challenge", "Standard", 1000, "All ages. Everyone gets a booster."
    ),
    EventTemplate(
        "wingspan", "Big Year Open", "Two games, total score", 600, "No expansions. Tea is on us."
    ),
    EventTemplate(
        "warhammer-40000",
        "Siege of the Loop",
        "1,000 points",
        2500,
        "Painted armies earn a bonus. Hand in your list when you check in.",
    ),
    EventTemplate(
        "lorcana", "Inkwell League", "Core Constructed", 700, "A relaxed league with promo cards."
    ),
    EventTemplate("azul", "Tile Masters", "Two players, Swiss", 500, "We teach the rules first."),
    EventTemplate(
        "backgammon", "Doubles & Coffee", "Matches to five", 400, "Boards and clocks are provided."
    ),
    EventTemplate(
        "flesh-and-blood", "Armory Clash", "Classic Constructed", 1200, "The winner gets a playmat."
    ),
    EventTemplate(
        "blood-bowl", "Lakefront Bowl", "Sevens", 1000, "Three short matches with one roster."
    ),
]

PLAYER_NAMES = """
Bramblejack, Quillon, mothlight, TopdeckTess, SirScoopsalot, Emberwick, PixelDruid, GoblinAunt,
Oakenshade, RookToRuin, Saltmarsh, Zoë Quill, Rook O'Dice, José Peña, 星野ひかり, Amara Okafor,
WoodForSheep, Priya Raman, CritHappens, Дмитрий, Minh Anh, LastTurnLena, Marcus Bell, Fizzlewick,
Noor Haddad, TwoLandKeep, Søren Vik, Dicelexia
"""
