from tests.events.fixtures import event, owner, player

__all__ = ["event", "owner", "player"]
