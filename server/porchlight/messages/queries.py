"""The statements of the chat, built once."""

from sqlalchemy import any_, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import joinedload

from porchlight.messages.models import Message, ReadPosition
from porchlight.referrals.models import Referral

SELECT_MESSAGES = select(Message).options(joinedload(Message.reply_to))

SELECT_MESSAGES_BY_ID = SELECT_MESSAGES.where(
    Message.id == any_(bindparam("message_ids"))
).order_by(Message.sequence)

SELECT_ID_BY_CLIENT_ID = select(Message.id).where(
    Message.referral_id == bindparam("referral_id"),
    Message.author_id == bindparam("author_id"),
    Message.client_id == bindparam("client_id"),
)

# A read position never moves back.
ADVANCE_READ_POSITION = (
    insert(ReadPosition)
    .values(
        user_id=bindparam("new_user_id"),
        referral_id=bindparam("new_referral_id"),
        last_read_sequence=bindparam("new_sequence"),
    )
    .on_conflict_do_update(
        index_elements=[ReadPosition.user_id, ReadPosition.referral_id],
        set_={
            "last_read_sequence": func.greatest(
                ReadPosition.last_read_sequence, bindparam("new_sequence")
            )
        },
    )
    .returning(ReadPosition.last_read_sequence)
)

UPDATE_LAST_SEQUENCE = (
    update(Referral)
    .where(Referral.id == bindparam("new_referral_id"))
    .values(last_message_sequence=bindparam("new_sequence"))
)

# Three writes in one round trip, since the referral's row lock is held meanwhile. The parameters
# have a prefix because SQLAlchemy adds any that is named after a column to the UPDATE's SET clause.
APPEND_MESSAGE = (
    insert(Message)
    .values({column: bindparam(f"new_{column.key}") for column in Message.__table__.columns})
    .add_cte(UPDATE_LAST_SEQUENCE.cte(), ADVANCE_READ_POSITION.cte())
)
