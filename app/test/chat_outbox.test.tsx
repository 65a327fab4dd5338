import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { queueMessage, runOutbox, useOutbox } from '@/hooks/chat/outbox';
import { answerWith, me, refuse } from './support/render';

const SEND = 'POST /conversations/c/messages';
const storedKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.includes('outbox'));
const settle = () => new Promise((resolve) => setTimeout(resolve));

beforeEach(() => AsyncStorage.clear());

const FATES = ['answered', 'request lost', 'reply lost', 'too often'];
const EVERY_THREE = FATES.flatMap((one) => FATES.flatMap((two) => FATES.map((three) => [one, two, three])));

test('queued messages arrive once and in order, through restarts, lost requests and lost replies', async () => {
  const count = 3;
  for (const planned of EVERY_THREE) {
    const remaining = [...planned];
    const stored = new Map();
    answerWith({
      [SEND]({ data }) {
        const message = JSON.parse(data);
        const fate = remaining.shift() ?? 'answered';
        if (fate === 'too often') return refuse(429, { code: 'too_often', message: 'Wait.' });
        if (fate !== 'request lost' && !stored.has(message.clientId))
          stored.set(message.clientId, message.text);
        return fate === 'answered' ? message : refuse(502, 'Bad gateway');
      },
    });
    const texts = Array.from({ length: count }, (_, index) => `Message ${index}`);
    onlineManager.setOnline(false);
    for (const text of texts) await queueMessage(me.id, { conversationId: 'c', text });
    useOutbox.setState({ queue: [] });
    expect(await storedKeys()).toHaveLength(count);

    onlineManager.setOnline(true);
    while ((await storedKeys()).length > 0) {
      const stop = runOutbox(me.id, () => undefined);
      await settle();
      stop();
    }
    expect([...stored.values()]).toEqual(texts);
  }
});

test('a refused message is kept with its reason, and does not hold up the next', async () => {
  answerWith({
    [SEND]: ({ data }) =>
      JSON.parse(data).itemId ? refuse(404, { code: 'not_found', message: 'It is gone.' }) : JSON.parse(data),
  });
  const delivered = [];
  const stop = runOutbox(me.id, ({ text }) => delivered.push(text));
  await queueMessage(me.id, { conversationId: 'c', text: 'This one?', itemId: 'i' });
  await queueMessage(me.id, { conversationId: 'c', text: 'Hello?' });
  await waitFor(
    () =>
      expect(useOutbox.getState().queue).toMatchObject([
        { refusal: expect.stringContaining('no longer available') },
      ]),
    {
      timeout: 60_000,
    },
  );
  expect(delivered).toEqual(['Hello?']);
  stop();
});
