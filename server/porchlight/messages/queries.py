"""The statements of the chat, built once."""

from sqlalchemy import any_, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import joinedload

from porchlight.messages.models import Message, ReadPosition
from porchlight.referrals.models import Referral

SELECT_MESSAGES = select(Message).options(joinedload(Message.reply_to))

SELECT_MESSAGES_BY_ID = SELECT_MESSAGES.where(Message.id == any_(bindparam("message_ids"))).order_by(Message.sequence)

SELECT_ID_BY_CLIENT_ID = select(Message.id).where(
    Message.referral_id == bindparam("referral_id"),
    Message.author_id == bindparam("author_id"),
    Message.client_id == bindparam("client_id"),
)

# Moves the read position of `reader_id` in `thread_id` to `new_sequence`, but never back.
ADVANCE_READ_POSITION = (
    insert(ReadPosition)
    .values(
        user_id=bindparam("reader_id"),
        referral_id=bindparam("thread_id"),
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

ADVANCE_THREAD = (
    update(Referral)
    .where(Referral.id == bindparam("thread_id"))
    .values(last_message_sequence=bindparam("new_sequence"))
)

# Three writes in one round trip, since the referral's row lock is held meanwhile.
APPEND_MESSAGE = insert(Message).add_cte(ADVANCE_THREAD.cte(), ADVANCE_READ_POSITION.cte())
