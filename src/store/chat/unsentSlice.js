import { createSelector, createSlice } from '@reduxjs/toolkit';

import { referralsRemoved } from '../referrals/recordsSlice';
import { pageReceived } from './threadsSlice';

/**
 * @typedef {import('../../api/schema').components['schemas']['QuotedMessage']} QuotedMessage
 *
 * @typedef {object} Draft
 * @property {string} text
 * @property {QuotedMessage | null} replyTo
 * @property {string[]} pickedMemberIds Chosen in the mention picker; tells namesakes apart.
 *
 * @typedef {object} OutboxMessage
 * @property {string} clientId The same on every attempt, so that the server stores one message.
 * @property {string} referralId
 * @property {string} authorId
 * @property {string} text
 * @property {QuotedMessage | null} replyTo
 * @property {string[]} mentions
 * @property {string} createdAt
 * @property {string | null} errorCode Null while the message is being sent.
 */

const EMPTY_DRAFT = { text: '', replyTo: null, pickedMemberIds: [] };
const EMPTY_ENTRY = { draft: EMPTY_DRAFT, outbox: [] };

const getEntry = (state, referralId) => state[referralId] ?? EMPTY_ENTRY;

function updateEntry(state, referralId, changes) {
  const entry = { ...getEntry(state, referralId), ...changes };
  if (entry.draft.text || entry.draft.replyTo || entry.outbox.length > 0) {
    state[referralId] = entry;
  } else {
    delete state[referralId];
  }
}

function updateDraft(state, referralId, changes) {
  const { draft } = getEntry(state, referralId);
  updateEntry(state, referralId, { draft: { ...draft, ...changes } });
}

function removeFromOutbox(state, referralId, messages) {
  const { outbox } = getEntry(state, referralId);
  const remaining = outbox.filter(
    ({ clientId }) => !messages.some(message => message.clientId === clientId),
  );
  if (remaining.length < outbox.length) {
    updateEntry(state, referralId, { outbox: remaining });
  }
}

const removeMessage = (state, { payload: message }) =>
  removeFromOutbox(state, message.referralId, [message]);

// The state is {referralId: {draft: Draft, outbox: OutboxMessage[]}}. Both share one stored row, so
// that an app kill cannot leave a text in both or in neither.
const unsentSlice = createSlice({
  name: 'unsent',
  initialState: {},
  reducers: {
    draftChanged(state, { payload: { referralId, ...changes } }) {
      updateDraft(state, referralId, changes);
    },
    /** Adds `text` on a new line, unless the draft already has it. */
    draftAppended(state, { payload: { referralId, text } }) {
      const typedText = getEntry(state, referralId).draft.text.trimEnd();
      if (!typedText.includes(text)) {
        updateDraft(state, referralId, {
          text: typedText ? `${typedText}\n${text}` : text,
        });
      }
    },
    draftSubmitted(state, { payload: message }) {
      const { outbox } = getEntry(state, message.referralId);
      updateEntry(state, message.referralId, {
        draft: EMPTY_DRAFT,
        outbox: [...outbox, message],
      });
    },
    outboxMessageChanged(state, { payload: { message, changes } }) {
      const stored = getEntry(state, message.referralId).outbox.find(
        ({ clientId }) => clientId === message.clientId,
      );
      Object.assign(stored ?? {}, changes);
    },
    messageAcknowledged: removeMessage,
    messageDiscarded: removeMessage,
  },
  extraReducers: builder => {
    // A page also acknowledges, when the socket's acknowledgement was lost.
    builder.addCase(pageReceived, (state, { payload }) =>
      removeFromOutbox(state, payload.referralId, payload.messages),
    );
    builder.addCase(referralsRemoved, (state, { payload: referralIds }) => {
      referralIds.forEach(referralId => delete state[referralId]);
    });
  },
  selectors: {
    /** @returns {Draft} */
    selectDraft: (state, referralId) => getEntry(state, referralId).draft,
    /** @returns {OutboxMessage[]} */
    selectOutbox: (state, referralId) => getEntry(state, referralId).outbox,
  },
});

export const unsentReducer = unsentSlice.reducer;
export const {
  draftChanged,
  draftAppended,
  draftSubmitted,
  outboxMessageChanged,
  messageAcknowledged,
  messageDiscarded,
} = unsentSlice.actions;
export const { selectDraft, selectOutbox } = unsentSlice.selectors;

/** The referrals that have a draft or an outbox. */
export const selectUnsentReferralIds = ({ unsent: { _persist, ...entries } }) =>
  Object.keys(entries);

export const selectAllOutboxMessages = createSelector(
  [state => state.unsent],
  ({ _persist, ...entries }) =>
    Object.values(entries).flatMap(entry => entry.outbox),
);
