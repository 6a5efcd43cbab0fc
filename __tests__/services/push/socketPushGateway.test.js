import { EventEmitter } from 'node:events';
import { createSocketPushGateway } from '../../../src/services/push/socketPushGateway';

const PUSH = {
  title: 'New referral',
  referralId: 'referral-1',
  messageId: null,
};

function createGateway() {
  const frames = new EventEmitter();
  const socket = {
    subscribe(frameType, frameListener) {
      frames.on(frameType, frameListener);
      return () => frames.off(frameType, frameListener);
    },
  };
  const gateway = createSocketPushGateway({ socket });
  const listener = jest.fn();
  const unsubscribe = gateway.onMessage(listener);
  return {
    gateway,
    listener,
    unsubscribe,
    emitPush: push => frames.emit('notification.new', { push }),
  };
}

test('forwards a push once however often it is registered', async () => {
  const { gateway, listener, emitPush } = createGateway();
  await gateway.register('token');
  await gateway.register('token');

  emitPush(PUSH);

  expect(listener.mock.calls).toEqual([[PUSH]]);
});

test('ignores a notification without a push', async () => {
  const { gateway, listener, emitPush } = createGateway();
  await gateway.register('token');

  emitPush(null);

  expect(listener).not.toHaveBeenCalled();
});

test('forwards nothing after unregister', async () => {
  const { gateway, listener, emitPush } = createGateway();
  await gateway.register('token');
  await gateway.unregister();

  emitPush(PUSH);

  expect(listener).not.toHaveBeenCalled();
});

test('forwards nothing to an unsubscribed listener', async () => {
  const { gateway, listener, unsubscribe, emitPush } = createGateway();
  await gateway.register('token');
  unsubscribe();

  emitPush(PUSH);

  expect(listener).not.toHaveBeenCalled();
});
