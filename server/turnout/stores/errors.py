from turnout.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError


class StoreNotFoundError(NotFoundError):
    code = "store_not_found"
    user_message = "This store is no longer available."


class StoreMembershipExistsError(ConflictError):
    code = "store_membership_exists"
    user_message = "Your account already belongs to a store."


class StoreStatusError(ConflictError):
    code = "invalid_store_status"


class OwnerRequiredError(ForbiddenError):
    code = "owner_required"
    user_message = "Only the store's owner can do this."


class OwnerRemovalError(ConflictError):
    code = "owner_removal"
    user_message = "The owner can't leave the store."


class StaffMemberNotFoundError(NotFoundError):
    code = "staff_member_not_found"
    user_message = "This person no longer works at your store."


class InvalidInvitationError(InvalidInputError):
    code = "invalid_invitation"
    user_message = "That code isn't valid or has expired. Ask the owner for a new one."
