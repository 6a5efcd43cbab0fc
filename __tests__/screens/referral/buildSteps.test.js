import { buildSteps } from '../../../src/screens/referral/summary/buildSteps';

test.each([
  ['new', 'New, In review, Accepted, Scheduled, Admitted'],
  ['pending_info', 'New, Pending info, Accepted, Scheduled, Admitted'],
  ['declined', 'New, In review, Declined'],
  ['cancelled', 'New, In review, Accepted, Scheduled, Cancelled'],
])('%s has the steps %s', (status, expectedLabels) => {
  const labels = buildSteps(status).map(step => step.label);

  expect(labels.join(', ')).toBe(expectedLabels);
});

test.each([
  ['new', 'active upcoming upcoming upcoming upcoming'],
  ['pending_info', 'complete paused upcoming upcoming upcoming'],
  ['scheduled', 'complete complete complete active upcoming'],
  ['admitted', 'complete complete complete complete complete'],
  ['declined', 'complete complete stopped'],
])('%s has the step states %s', (status, expectedStates) => {
  const states = buildSteps(status).map(step => step.state);

  expect(states.join(' ')).toBe(expectedStates);
});
